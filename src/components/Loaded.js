import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../styles/colors';
import { FailureNotice } from './Notice';

export function Spinner(props) {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} {...props} />;
}

export function Pending({ query }) {
  if (!query.error) return <Spinner size="large" style={styles.waiting} />;
  return <FailureNotice error={query.error} retry={query.retry} failure="load" />;
}

/** Shows a query's wait or failure, then hands its data to `children`. */
export function Loaded({ query, children }) {
  return query.data && !query.error ? children(query.data) : <Pending query={query} />;
}

const styles = StyleSheet.create({
  waiting: { flexGrow: 1, padding: 24 },
});

import { useTranslation } from 'react-i18next';
import { FillBar } from '../FillBar';

export function WorkProgress({ action }) {
  const { t } = useTranslation();
  return action.progress !== null && <FillBar fill={action.progress} label={t('backup.working')} />;
}

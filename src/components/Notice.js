import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors } from '../styles/colors';
import { layout } from '../styles/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

const TONES = {
  info: { fill: 'surface', color: 'deep', icon: Info },
  success: { fill: 'rightTint', color: 'right', icon: CircleCheck },
  failure: { fill: 'wrongTint', color: 'wrong', icon: TriangleAlert },
};

export function Notice({ tone = 'info', title, text, children }) {
  const { fill, color, icon: Icon } = TONES[tone];
  useAnnouncement(tone === 'info' ? [] : [title, text]);
  return (
    <Card color={fill} role={tone === 'info' ? undefined : 'alert'}>
      <View style={layout.row}>
        <Icon size={22} color={colors[color]} />
        <View style={layout.fill}>
          {title && (
            <AppText variant="strong" color={color}>
              {title}
            </AppText>
          )}
          <AppText variant="small">{text}</AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

/** A refusal shows its own message. Any other error shows the one that `failure` names. */
export function FailureNotice({ error, retry, failure = 'save' }) {
  const { t } = useTranslation();
  if (!error) return null;
  const title = error.reason?.startsWith('invalidBackup') ? t('errors.invalidBackupTitle') : null;
  return (
    <Notice
      tone="failure"
      title={title}
      text={t(`errors.${error.reason ?? failure}`, error.details)}
    >
      {retry && <Button label={t('common.retry')} onPress={() => retry()} />}
    </Notice>
  );
}

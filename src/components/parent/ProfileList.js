import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { unusedAvatarColor } from '../../domain/avatars';
import { layout } from '../../styles/layout';
import { AppText, Hint } from '../AppText';
import { Button, IconButton } from '../Button';
import { Card } from '../Card';
import { Avatar } from '../IconDisc';
import { DeleteProfileDialog } from './DeleteProfileDialog';

function ProfileRow({ profile, onEdit, onDelete }) {
  const { t } = useTranslation();
  const { name, grade, dailyGoal } = profile;
  return (
    <Card style={styles.row}>
      <Avatar profile={profile} />
      <View style={styles.about}>
        <AppText variant="strong">{name}</AppText>
        <Hint>{t('parent.profileDetail', { grade, dailyGoal })}</Hint>
      </View>
      <IconButton
        label={t('parent.edit', { name })}
        icon={Pencil}
        onPress={() => onEdit(profile)}
      />
      <IconButton
        label={t('parent.delete', { name })}
        icon={Trash}
        color="wrong"
        onPress={() => onDelete(profile)}
      />
    </Card>
  );
}

export function ProfileList({ profiles, onEdit }) {
  const { t } = useTranslation();
  const [toDelete, setToDelete] = useState(null);
  const closeDialog = () => setToDelete(null);
  return (
    <View style={layout.stack}>
      {profiles.map((profile) => (
        <ProfileRow key={profile.id} profile={profile} onEdit={onEdit} onDelete={setToDelete} />
      ))}
      <Button
        label={t('parent.add')}
        icon={Plus}
        look="plain"
        onPress={() => onEdit({ avatarColor: unusedAvatarColor(profiles) })}
      />
      {toDelete && (
        <DeleteProfileDialog profile={toDelete} onDeleted={closeDialog} onCancel={closeDialog} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 12, paddingRight: 4 },
  about: { flex: 1, paddingLeft: 12 },
});

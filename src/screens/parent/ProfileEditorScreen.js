import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DeleteProfileDialog } from '../../components/parent/DeleteProfileDialog';
import { ProfileForm } from '../../components/parent/ProfileForm';

export function ProfileEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { profile } = route.params;
  const [isDeleting, setDeleting] = useState(false);
  const leave = () => navigation.goBack();
  return (
    <ProfileForm
      title={t(profile.id ? 'profile.editTitle' : 'profile.createTitle')}
      profile={profile}
      isLeaving={isDeleting}
      onSaved={leave}
    >
      {profile.id && (
        <Button
          label={t('profile.delete')}
          icon={Trash}
          look="plainDanger"
          onPress={() => setDeleting(true)}
        />
      )}
      {isDeleting && (
        <DeleteProfileDialog
          profile={profile}
          onDeleted={leave}
          onCancel={() => setDeleting(false)}
        />
      )}
    </ProfileForm>
  );
}

import { createProfile, deleteProfile, editProfile } from '../services/profiles';
import { useAction } from './useAction';

export const useSaveProfile = (onSaved) =>
  useAction((app, form) => (form.id ? editProfile(app, form) : createProfile(app, form)), onSaved);

export const useDeleteProfile = (onDeleted) => useAction(deleteProfile, onDeleted);

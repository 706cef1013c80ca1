import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AVATAR_COLORS } from '../../domain/avatars';
import { DAILY_GOAL } from '../../domain/dailyGoal';
import { checkProfile, isSound } from '../../domain/forms';
import { GRADES, NUDGES, startTier } from '../../domain/tiers';
import { useSaveProfile } from '../../hooks/useProfiles';
import { Button } from '../Button';
import { DiscardGuard } from '../DiscardGuard';
import { TextField } from '../Field';
import { FailureNotice } from '../Notice';
import { OptionGroup } from '../OptionGroup';
import { Page } from '../Page';
import { AvatarColorField, DailyGoalField } from './ProfileFields';

const BLANK_PROFILE = {
  name: '',
  avatarColor: AVATAR_COLORS[0],
  grade: GRADES[0],
  dailyGoal: DAILY_GOAL.usual,
  nudge: 0,
};

/** A whole page that creates a profile, or edits `profile` if that has an id. */
export function ProfileForm({ profile, onSaved, isLeaving, children, ...page }) {
  const { t } = useTranslation();
  const [initial] = useState({ ...BLANK_PROFILE, ...profile });
  const [form, setForm] = useState(initial);
  const [showsProblems, setShowsProblems] = useState(false);
  const scroll = useRef(null);
  const saving = useSaveProfile(onSaved);
  const checked = checkProfile(form);
  const setter = (field) => (value) => setForm({ ...form, [field]: value });
  const hasChanges = Object.keys(BLANK_PROFILE).some((field) => form[field] !== initial[field]);

  function submit() {
    setShowsProblems(true);
    if (isSound(checked)) saving.run(form);
    else scroll.current.scrollTo({ y: 0, animated: false });
  }

  const footer = (
    <>
      <FailureNotice error={saving.error} retry={submit} />
      <Button label={t('common.save')} busy={saving.busy || saving.isDone} onPress={submit} />
    </>
  );
  return (
    <Page scrollProps={{ ref: scroll }} footer={footer} {...page}>
      <TextField
        label={t('profile.name')}
        value={form.name}
        onChangeText={setter('name')}
        problem={showsProblems && checked.problems.name}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <AvatarColorField value={form.avatarColor} onChange={setter('avatarColor')} />
      <OptionGroup
        label={t('profile.grade')}
        options={GRADES}
        nameOf={(grade) => t('profile.gradeOption', { grade })}
        value={form.grade}
        onChange={setter('grade')}
      />
      <OptionGroup
        label={t('profile.difficulty')}
        hint={t(`profile.startsAt.${startTier(form)}`)}
        options={NUDGES}
        nameOf={(nudge) => t(`profile.nudges.${nudge}`)}
        value={form.nudge}
        onChange={setter('nudge')}
      />
      <DailyGoalField value={form.dailyGoal} onChange={setter('dailyGoal')} />
      {children}
      <DiscardGuard hasChanges={hasChanges && !saving.busy && !isLeaving} />
    </Page>
  );
}

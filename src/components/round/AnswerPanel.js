import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { GOAL_XP, xpForAnswer } from '../../domain/xp';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMotionAllowed } from '../../hooks/useMotion';
import { CARD_RADIUS, GUTTER, layout } from '../../styles/layout';
import { fills } from '../../styles/paint';
import { AppText, Hint } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { FinishedSentence } from '../FinishedSentence';
import { IconLabel } from '../IconLabel';
import { Tag } from '../Tag';
import { VERDICT_ICONS } from './Choice';

const RISE = 20;

function Verdict({ verdict }) {
  const { t } = useTranslation();
  return (
    <View style={layout.spread}>
      <IconLabel
        icon={VERDICT_ICONS[verdict]}
        text={t(`round.${verdict}`)}
        color={verdict}
        variant="heading"
        role="heading"
        aria-level={2}
      />
      <Tag look="bold" text={t('common.xpGained', { xp: xpForAnswer(verdict === 'right') })} />
    </View>
  );
}

function Feedback({ question, verdict, chosenIndex, repeatsSentence }) {
  const { t } = useTranslation();
  const note = question.notes[chosenIndex];
  useAnnouncement([t(`round.${verdict}`), note, question.explanation]);
  return (
    <>
      {repeatsSentence && (
        <Card aria-hidden style={styles.sentence}>
          <AppText>
            <FinishedSentence question={question} />
          </AppText>
        </Card>
      )}
      {repeatsSentence && note && (
        <AppText color="wrong">
          {t('round.youChose', { choice: question.choices[chosenIndex] })}
        </AppText>
      )}
      {note && (
        <AppText testID="note" variant="strong">
          {note}
        </AppText>
      )}
      <AppText testID="explanation">{question.explanation}</AppText>
    </>
  );
}

export function AnswerPanel({ question, outcome, repeatsSentence, onSeeRule, onLayout }) {
  const { t } = useTranslation();
  const drop = useMotionAllowed() ? RISE : 0;
  const [translateY] = useState(() => new Animated.Value(drop));
  const verdict = outcome.answer.correct ? 'right' : 'wrong';

  // Rising only once laid out keeps the animation from delaying the first frame.
  function rise(event) {
    Animated.timing(translateY, { toValue: 0, duration: 160, useNativeDriver: true }).start();
    onLayout(event);
  }

  return (
    <Animated.View
      onLayout={rise}
      style={[styles.panel, fills[`${verdict}Tint`], { transform: [{ translateY }] }]}
    >
      <View role="alert" style={layout.stack}>
        <Verdict verdict={verdict} />
        <Feedback
          question={question}
          verdict={verdict}
          chosenIndex={outcome.answer.chosenIndex}
          repeatsSentence={repeatsSentence}
        />
      </View>
      <View style={layout.spread}>
        <Button
          label={t('round.seeRule')}
          icon={BookOpen}
          look="plain"
          onPress={onSeeRule}
          style={styles.rule}
        />
        {verdict === 'wrong' && <Hint>{t('round.comesBack')}</Hint>}
        {outcome.metDailyGoal && <Tag look="bold" text={t('round.goalMet', { xp: GOAL_XP })} />}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginTop: 'auto',
    marginHorizontal: -GUTTER,
    paddingHorizontal: GUTTER,
    paddingTop: 16,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  sentence: { borderWidth: 0, borderRadius: 14, padding: 12 },
  rule: { paddingHorizontal: 0 },
});

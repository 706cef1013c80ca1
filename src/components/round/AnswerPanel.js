import BookOpen from 'lucide-react-native/icons/book-open';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { GOAL_XP, xpForAnswer } from '../../domain/xp';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMotionAllowed } from '../../hooks/useMotion';
import { colors } from '../../styles/colors';
import { CARD_RADIUS, GUTTER, layout } from '../../styles/layout';
import { AppText, Heading, Hint } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { FinishedSentence } from '../FinishedSentence';
import { Tag } from '../Tag';
import { VERDICT_ICONS } from './Choice';

const RISE = 20;

function useRise() {
  const isMotionAllowed = useMotionAllowed();
  const [translateY] = useState(() => new Animated.Value(isMotionAllowed ? RISE : 0));
  useEffect(() => {
    Animated.timing(translateY, { toValue: 0, duration: 160, useNativeDriver: true }).start();
  }, [translateY]);
  return { transform: [{ translateY }] };
}

export function AnswerPanel({ question, outcome, repeatsSentence, onSeeRule, onLayout }) {
  const { t } = useTranslation();
  const rise = useRise();
  const { correct, chosenIndex } = outcome.answer;
  const verdict = correct ? 'right' : 'wrong';
  const Icon = VERDICT_ICONS[verdict];
  const note = question.notes[chosenIndex];
  useAnnouncement([t(`round.${verdict}`), note, question.explanation]);

  return (
    <Animated.View onLayout={onLayout} style={[styles.panel, styles[verdict], rise]}>
      <View role="alert" style={layout.stack}>
        <View style={layout.spread}>
          <View style={[layout.tightRow, layout.shrink]}>
            <Icon size={24} color={colors[verdict]} />
            <Heading color={verdict}>{t(`round.${verdict}`)}</Heading>
          </View>
          <Tag look="bold" text={t('common.xpGained', { xp: xpForAnswer(correct) })} />
        </View>
        {repeatsSentence && (
          <Card aria-hidden style={styles.sentence}>
            <AppText>
              <FinishedSentence question={question} />
            </AppText>
          </Card>
        )}
        {repeatsSentence && !correct && (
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
      </View>
      <View style={layout.spread}>
        <Button
          label={t('round.seeRule')}
          icon={BookOpen}
          look="plain"
          onPress={onSeeRule}
          style={styles.rule}
        />
        {!correct && <Hint>{t('round.comesBack')}</Hint>}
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
  right: { backgroundColor: colors.rightTint },
  wrong: { backgroundColor: colors.wrongTint },
  sentence: { borderWidth: 0, borderRadius: 14, padding: 12 },
  rule: { paddingHorizontal: 0 },
});

import { StyleSheet } from 'react-native';
import { Page } from '../../components/Page';
import { AnswerPanel } from '../../components/round/AnswerPanel';
import { Question } from '../../components/round/Question';
import { RoundEnd } from '../../components/round/RoundEnd';
import { RoundFooter } from '../../components/round/RoundFooter';
import { RoundHeader } from '../../components/round/RoundHeader';
import { usePanelReveal } from '../../hooks/usePanelReveal';
import { useRound } from '../../hooks/useRound';

export function RoundScreen({ navigation, route }) {
  const skillId = route.params?.skillId;
  const round = useRound(skillId);
  const { showing, outcome, failure, isSettling, isWaiting } = round;
  const { scrollProps, onPanelLayout, isSentenceHidden } = usePanelReveal(showing);

  async function stop() {
    const tally = await round.finish();
    if (tally === null || !navigation.isFocused()) return;
    if (tally) navigation.replace('RoundSummary', { tally });
    else navigation.goBack();
  }

  return (
    <Page
      scrollProps={scrollProps}
      header={<RoundHeader status={round.status} onStop={stop} />}
      footer={(outcome || failure || isWaiting) && <RoundFooter round={round} onFinish={stop} />}
      footerColor={outcome ? (outcome.answer.correct ? 'rightTint' : 'wrongTint') : undefined}
      contentStyle={outcome && styles.answered}
    >
      {showing && (
        <Question
          showing={showing}
          answer={outcome?.answer}
          opensPhase={round.opensPhase}
          disabled={isSettling}
          onChoose={round.choose}
        />
      )}
      {outcome && (
        <AnswerPanel
          question={showing.question}
          outcome={outcome}
          repeatsSentence={isSentenceHidden}
          onLayout={onPanelLayout}
          onSeeRule={() => navigation.navigate('Lesson', { rule: showing.question.rule })}
        />
      )}
      {showing === null && (
        <RoundEnd
          isSkillPractice={Boolean(skillId)}
          answered={round.tally.answered}
          onDailyRound={() => navigation.replace('Round')}
          onFinish={stop}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  answered: { paddingBottom: 0 },
});

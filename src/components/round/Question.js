import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spokenSentence } from '../../i18n/spoken';
import { layout } from '../../styles/layout';
import { Choice } from './Choice';
import { Prompt } from './Prompt';
import { PhaseBanner, SkillLine } from './QuestionIntro';

function verdictOn(index, question, answer) {
  if (!answer) return undefined;
  if (index === question.correctIndex) return 'right';
  return index === answer.chosenIndex ? 'wrong' : undefined;
}

export function Question({ showing, answer, opensPhase, disabled, onChoose }) {
  const { t } = useTranslation();
  const { question, phase, choiceOrder } = showing;
  useAnnouncement([
    opensPhase && t(`round.banners.${phase}`),
    question.instruction,
    spokenSentence(question, question.prompt),
  ]);
  return (
    <>
      {opensPhase && <PhaseBanner phase={phase} />}
      <SkillLine skillId={question.skill} phase={phase} />
      <Prompt question={question} isAnswered={Boolean(answer)} />
      <View style={layout.stack}>
        {choiceOrder.map((index, place) => (
          <Choice
            key={place}
            question={question}
            index={index}
            verdict={verdictOn(index, question, answer)}
            disabled={disabled || Boolean(answer)}
            onChoose={onChoose}
          />
        ))}
      </View>
    </>
  );
}

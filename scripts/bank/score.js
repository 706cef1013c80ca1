// Holds a blind reader's answer file against the keys, records it and prints what needs work.
import skills from '../../src/content/skills.json';
import { READINGS_FILE, readJson, readSkill, writeLedger } from './files';
import { letteredChoices, sheetCode } from './fingerprints';

const questionsByCode = new Map(
  skills.flatMap(({ id }) => readSkill(id)).map((question) => [sheetCode(question), question]),
);
const readings = readJson(READINGS_FILE);

for (const mark of readJson(process.argv[2])) {
  const question = questionsByCode.get(mark.code);
  if (!question) throw new Error(`No question has the code ${mark.code}. Was it edited since?`);
  const choices = letteredChoices(question);
  if (Object.keys(choices).some((letter) => !mark.accept.includes(letter) && !mark.cases[letter])) {
    throw new Error(`${mark.code} rejects a choice without making its case.`);
  }

  const accepted = mark.accept.map((letter) => choices[letter]);
  const acceptsOnlyKey =
    accepted.length === 1 && accepted[0] === question.choices[question.correctIndex];
  const { code, tier, disputed, giveaway, remark } = mark;
  readings[question.id] = { code, accepted, tier, disputed, giveaway };

  const findings = {
    key: !acceptsOnlyKey && `accepted ${JSON.stringify(accepted)}`,
    disputed,
    giveaway,
    tier: Math.abs(tier - question.tier) >= 2 && `filed as ${question.tier}, read as ${tier}`,
    remark,
  };
  for (const [kind, finding] of Object.entries(findings)) {
    if (finding) console.log(`${question.id} ${kind}: ${finding}`);
  }
}
writeLedger(READINGS_FILE, readings);

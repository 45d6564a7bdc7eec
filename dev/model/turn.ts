import type { Analyst } from '@wontak/contracts/conversations';
import { cast } from '@wontak/rules/cast';
import { writeAside } from './asides';
import type { Dossier } from './dossier';
import { anyClaim } from './exchanges/exchange';
import { linked, linkSentences } from './link';
import { readSpeech, type TurnTask } from './read-prompt';
import { signs, type Claim, type Table, type View } from './views';
import { voices } from './voices';
import { chance, holds, write } from './wording';

const leaning = (claims: Claim[], sign: number) => claims.filter(({ lean }) => Math.sign(lean) === sign);

const moodOf = ({ stance, lacksEvidence }: View) => (lacksEvidence ? 'unsure' : stance);

const address = (colleague: Analyst, { language }: Dossier) =>
  cast[colleague][language].name + (language === 'ko' ? ' 님' : '');

/** The claims that an analyst really made in round 1 and that a colleague can take up, the urgent first. */
function claimsMade({ views }: Table, analyst: Analyst, prompt: string) {
  const speech = readSpeech(prompt, analyst, 1);
  return views[analyst].claims
    .filter(({ sentence }) => holds(speech, sentence))
    .flatMap(({ exchange, lean, urgent = false }) => (exchange ? { ...exchange, lean, urgent } : []))
    .sort((a, b) => Number(b.urgent) - Number(a.urgent));
}

function stateView(table: Table, speaker: Analyst) {
  const { dossier } = table;
  const view = table.views[speaker];
  const aside = writeAside(table, speaker, 1);
  const urgent = view.claims.filter((claim) => claim.urgent);
  const others = view.claims.filter((claim) => !claim.urgent && claim.topic !== 'account');
  const supporting =
    view.stance === 'neutral'
      ? (speaker === 'risk' ? [-1, 1] : [1, -1]).flatMap((sign) => leaning(others, sign).slice(0, 1))
      : leaning(others, signs[view.stance]);
  // An analyst with little evidence keeps some for the later rounds.
  const room = urgent.length && !aside.length && others.length > 3 ? 3 : 2;
  // The account comes last, once the stock itself has been described.
  const claims = [...new Set([...urgent, ...supporting, ...others])]
    .slice(0, room)
    .sort((a, b) => Number(a.topic === 'account') - Number(b.topic === 'account'));
  return [
    write(voices[speaker].opens[moodOf(view)], dossier),
    ...linkSentences(claims, dossier, signs[view.stance]),
    ...aside,
  ];
}

function rebut(table: Table, speaker: Analyst, colleague: Analyst, prompt: string, unsaid: Claim[]) {
  const { dossier } = table;
  const made = claimsMade(table, colleague, prompt);
  const ownSide = signs[table.views[speaker].stance];
  const target =
    made.find(({ urgent, lean }) => urgent || lean * ownSide < 0) ??
    made[Math.floor(chance(speaker, dossier) * made.length)] ??
    anyClaim;
  const words = { who: address(colleague, dossier), gist: write(target.gist, dossier) };
  const question = write(target.question, dossier);

  const side = Math.sign(target.lean);
  // Only the risk analyst argues against an ally on slight evidence.
  const worthRaising = side === ownSide && speaker !== 'risk' ? 0.6 : 0;
  const contrary = (
    side ? leaning(unsaid, -side).filter(({ lean }) => Math.abs(lean) >= worthRaising) : unsaid
  ).slice(0, 1);
  const [concurring] = leaning(unsaid, side);
  if (!contrary.length && concurring) {
    const { agrees, presses } = voices[speaker];
    return [write(agrees, dossier, words), concurring.sentence, linked(presses, question, dossier)];
  }
  const evidence = contrary.length ? contrary : leaning(unsaid, 0).slice(0, 1);
  return [write(target.objection, dossier, words), ...evidence.map(({ sentence }) => sentence), question];
}

function close(table: Table, speaker: Analyst, challenger: Analyst, prompt: string, unsaid: Claim[]) {
  const { dossier } = table;
  const view = table.views[speaker];
  const challenge = readSpeech(prompt, challenger, 2);
  const { concession } =
    claimsMade(table, speaker, prompt).find(({ question }) => holds(challenge, write(question, dossier))) ??
    anyClaim;
  const isNeutral = view.stance === 'neutral';
  const lastEvidence = (isNeutral ? unsaid : leaning(unsaid, signs[view.stance])).slice(0, 1);
  const { adds, insists, closes } = voices[speaker];
  return [
    write(concession, dossier, { who: address(challenger, dossier) }),
    ...lastEvidence.map(({ sentence }) => linked(isNeutral ? adds : insists, sentence, dossier)),
    write(closes[moodOf(view)], dossier),
    ...writeAside(table, speaker, 3),
  ];
}

export function writeTurn(table: Table, { speaker, round, answers }: TurnTask, prompt: string) {
  if (!answers) return stateView(table, speaker).join(' ');
  const saidSoFar = readSpeech(prompt, speaker, 1) + readSpeech(prompt, speaker, 2);
  const unsaid = table.views[speaker].claims.filter(({ sentence }) => !holds(saidSoFar, sentence));
  return (round === 2 ? rebut : close)(table, speaker, answers, prompt, unsaid).join(' ');
}

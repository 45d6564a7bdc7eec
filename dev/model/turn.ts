import type { Analyst } from '@wontak/contracts/conversations';
import { cast } from '@wontak/rules/cast';
import { writeAside } from './asides';
import type { Dossier } from './dossier';
import { unusualExchanges } from './exchanges/unusual';
import { linkSentences } from './link';
import { readSpeech, type TurnTask } from './read-prompt';
import { signs, type Claim, type Table, type View } from './views';
import { voices } from './voices';
import { holds, leadInto, write } from './wording';

const leaning = (claims: Claim[], sign: number) => claims.filter(({ lean }) => Math.sign(lean) === sign);

const moodOf = ({ stance, lacksEvidence }: View) => (lacksEvidence ? 'unsure' : stance);

const address = (colleague: Analyst, { language }: Dossier) =>
  cast[colleague][language].name + (language === 'ko' ? ' 님' : '');

/** The claim of an analyst's first turn that the debate goes on to argue over. */
function disputedClaim({ claims }: View, speech: string) {
  const made = claims.filter(({ exchange, sentence }) => exchange && holds(speech, sentence));
  const claim = made.find(({ urgent }) => urgent) ?? made[0];
  return { lean: claim?.lean ?? 0, exchange: claim?.exchange ?? unusualExchanges.blind };
}

function stateView(table: Table, speaker: Analyst) {
  const { dossier } = table;
  const view = table.views[speaker];
  const aside = writeAside(table, speaker, 1);
  const urgent = view.claims.filter((claim) => claim.urgent);
  const others = view.claims.filter((claim) => !claim.urgent && claim.topic !== 'account');
  const supporting =
    view.stance === 'neutral'
      ? [1, -1].flatMap((sign) => leaning(others, sign).slice(0, 1))
      : leaning(others, signs[view.stance]);
  const room = urgent.length && !aside.length ? 3 : 2;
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

function rebut(
  { dossier, views }: Table,
  speaker: Analyst,
  colleague: Analyst,
  prompt: string,
  unsaid: Claim[],
) {
  const { lean, exchange } = disputedClaim(views[colleague], readSpeech(prompt, colleague, 1));
  const words = { who: address(colleague, dossier), gist: write(exchange.gist, dossier) };
  const question = write(exchange.question, dossier);
  const [contrary] = lean ? leaning(unsaid, -Math.sign(lean)) : unsaid;
  if (contrary) return [write(exchange.objection, dossier, words), contrary.sentence, question];

  const [concurring] = leaning(unsaid, Math.sign(lean));
  const doubt = leadInto(write(['그런데', 'But'], dossier), question);
  if (concurring) return [write(voices[speaker].agrees, dossier, words), concurring.sentence, doubt];
  const admission = write(
    ['{who}, {gist}에 맞설 숫자는 제게 없어요.', '{who}, I have no figure to set against {gist}.'],
    dossier,
    words,
  );
  return [admission, doubt];
}

function close(table: Table, speaker: Analyst, challenger: Analyst, prompt: string, unsaid: Claim[]) {
  const { dossier } = table;
  const view = table.views[speaker];
  const { exchange } = disputedClaim(view, readSpeech(prompt, speaker, 1));
  const isNeutral = view.stance === 'neutral';
  const link = write(isNeutral ? ['덧붙이면', 'For the record,'] : ['그래도', '[Still,|Even so,]'], dossier);
  const lastEvidence = (isNeutral ? unsaid : leaning(unsaid, signs[view.stance])).slice(0, 1);
  return [
    write(exchange.concession, dossier, { who: address(challenger, dossier) }),
    ...lastEvidence.map(({ sentence }) => leadInto(link, sentence)),
    write(voices[speaker].closes[moodOf(view)], dossier),
    ...writeAside(table, speaker, 3),
  ];
}

export function writeTurn(table: Table, { speaker, round, answers }: TurnTask, prompt: string) {
  if (!answers) return stateView(table, speaker).join(' ');
  const saidSoFar = readSpeech(prompt, speaker, 1) + readSpeech(prompt, speaker, 2);
  const unsaid = table.views[speaker].claims.filter(({ sentence }) => !holds(saidSoFar, sentence));
  return (round === 2 ? rebut : close)(table, speaker, answers, prompt, unsaid).join(' ');
}

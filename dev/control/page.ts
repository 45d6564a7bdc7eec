import { formatMoment } from '@wontak/rules/format-date';
import { html } from 'hono/html';
import type { Customers } from '../brokers/customers';
import { signInCodeIn } from '../mail/inbox';
import type { StandIns } from '../stand-ins';
import type { Lever } from './lever';

const MAILS_SHOWN = 10;

const field = ([name, example]: [string, string | readonly string[]]) =>
  typeof example === 'string'
    ? html`<label>${name} <input name="${name}" value="${example}" /></label>`
    : html`<label
        >${name}
        <select name="${name}">
          ${example.map((choice) => html`<option>${choice}</option>`)}
        </select></label
      >`;

const leverForm = ({ name, title, hint, examples }: Lever) => html`
  <form action="/control/${name}">
    <h2>${title}</h2>
    ${hint && html`<p>${hint}</p>`} ${Object.entries(examples).map(field)}
    <button>${title}</button>
    <output name="result"></output>
  </form>
`;

const brokerKeys = (customers: Customers) =>
  customers.sampleKeys().map(({ broker, name, ...key }) => {
    const lines = Object.entries(key).flatMap(([part, value]) => (value ? `${part}: ${value}` : []));
    return html`<p><b>${broker}</b>, ${name}</p>
      <pre>${lines.join('\n')}</pre>`;
  });

export const controlPage = ({ clock, kis, toss, inbox }: StandIns, levers: Lever[]) => html`
  <!doctype html>
  <html lang="en">
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <title>Wontak dev page</title>
    <style>
      body {
        max-width: 46rem;
        margin: 2rem auto;
        padding: 0 1rem;
        font: 15px/1.5 system-ui;
      }
      h2 {
        margin: 1.5rem 0 0.25rem;
        font-size: 1.05rem;
      }
      p {
        margin: 0.25rem 0;
      }
      label {
        display: inline-block;
        margin: 0 0.75rem 0.25rem 0;
      }
      output,
      pre {
        display: block;
        font-family: monospace;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
    </style>
    <h1>Wontak dev page</h1>
    <p>The shared clock reads ${formatMoment(clock.now(), 'en')} in Seoul. Reload for new mail.</p>
    <h2>Mail inbox</h2>
    ${inbox.mails.length === 0 && html`<p>No mail yet.</p>`}
    ${inbox.mails
      .slice(-MAILS_SHOWN)
      .reverse()
      .map((mail) => html`<p><b>${signInCodeIn(mail)}</b> ${mail.to}: ${mail.subject}</p>`)}
    ${levers.map(leverForm)}
    <h2>Sample broker keys</h2>
    ${[kis.customers, toss.customers].map(brokerKeys)}
    <script>
      addEventListener('submit', async (event) => {
        event.preventDefault();
        const form = event.target;
        const body = JSON.stringify(Object.fromEntries(new FormData(form)));
        form.elements.result.value = await (await fetch(form.action, { method: 'POST', body })).text();
      });
    </script>
  </html>
`;

import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../src/adapters/mailer.js';

it('delivers a message over SMTP', async () => {
  const deliveries = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      deliveries.push({ to: session.envelope.rcptTo[0].address, source: await readText(stream) });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  onTestFinished(() => smtpServer.close());
  await once(listener, 'listening');
  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${listener.address().port}`,
    'hello@splitframe.test',
  );

  await mailer.sendMail({ to: 'runner@splitframe.test', subject: 'Code', text: 'It is 123456.' });

  expect(deliveries).toEqual([
    { to: 'runner@splitframe.test', source: expect.stringContaining('It is 123456.') },
  ]);
});

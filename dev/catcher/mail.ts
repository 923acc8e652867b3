import {Router} from 'express';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

interface MailCatcher {
  smtpServer: SMTPServer;
  router: Router;
}

/** Prints each emailed code. `GET /codes?email=` returns and clears the latest. */
export function createMailCatcher(): MailCatcher {
  const codesByEmail = new Map<string, string | undefined>();

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(mail => {
        const email = session.envelope.rcptTo[0].address;
        const code = mail.text?.match(SIGN_IN_CODE_PATTERN)?.[0];
        codesByEmail.set(email, code);
        console.log(`Sign-in code for ${email}: ${code}`);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => console.error(error.message));

  const router = Router().get('/codes', (request, response) => {
    const email = String(request.query.email);
    response.json({code: codesByEmail.get(email)});
    codesByEmail.delete(email);
  });

  return {smtpServer, router};
}

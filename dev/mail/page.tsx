import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { ReceivedMail } from './inbox';

/** A mail's frame inherits this, so a mail can run no script and load nothing. */
export const CONTENT_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.45 system-ui, sans-serif }
  body { margin: 0; display: grid; grid-template-columns: minmax(14rem, 22rem) 1fr; height: 100vh }
  nav { overflow: auto; border-right: 1px solid #8884 }
  nav a { display: block; padding: .8rem 1.2rem; border-bottom: 1px solid #8884; color: inherit;
    text-decoration: none; overflow-wrap: anywhere }
  nav a:hover, nav a[aria-current=true] { background: #8882 }
  h1, h2 { margin: 0; font-size: 1.25rem }
  small { display: block; opacity: .75 }
  main { display: flex; flex-direction: column; gap: .8rem; padding: 1.2rem; overflow: auto }
  iframe { flex: 1; min-height: 24rem; border: 1px solid #8884; border-radius: 8px; background: white }
  pre { white-space: pre-wrap; overflow-wrap: anywhere }`;

function Envelope({ mail }: { mail: ReceivedMail }): ReactElement {
  const time = new Date(mail.receivedAt).toLocaleString('en-GB', { timeZone: 'Europe/Oslo' });
  return <small>{`To ${mail.to.join(', ')} · ${time}`}</small>;
}

function PlainText({ text }: { text: string }): ReactElement {
  // Splitting on a group puts the links at the odd places.
  const parts = text.split(/(https?:\/\/\S+)/);
  return (
    <pre>
      {parts.map((part, index) =>
        index % 2 ? (
          <a key={index} href={part}>
            {part}
          </a>
        ) : (
          part
        ),
      )}
    </pre>
  );
}

function Letter({ mail }: { mail: ReceivedMail }): ReactElement {
  return (
    <>
      <header>
        <h2>{mail.subject}</h2>
        <small>From {mail.from}</small>
        <Envelope mail={mail} />
      </header>
      {mail.html && (
        <iframe
          title="The mail"
          sandbox="allow-popups allow-popups-to-escape-sandbox"
          srcDoc={`<base target="_blank">${mail.html}`}
        />
      )}
      <details open={!mail.html}>
        <summary>Plain text</summary>
        <PlainText text={mail.text} />
      </details>
    </>
  );
}

/** Shows the newest mail unless another is asked for. */
export function inboxPage(mails: readonly ReceivedMail[], openId: string | null): string {
  const newestFirst = [...mails].reverse();
  const open = mails.find(mail => mail.id === openId) ?? newestFirst[0];
  const page = (
    <html lang="en">
      <head>
        <title>Fjordvei dev inbox</title>
        <style>{STYLE}</style>
      </head>
      <body>
        <nav>
          <a href="/">
            <h1>Dev inbox</h1>
            <small>Check for new mail</small>
          </a>
          {newestFirst.map(mail => (
            <a key={mail.id} href={`/?mail=${mail.id}`} aria-current={mail === open}>
              {mail.subject}
              <Envelope mail={mail} />
            </a>
          ))}
        </nav>
        <main>
          {open ? <Letter mail={open} /> : <p>No mail yet. Complete a trip to get a receipt.</p>}
        </main>
      </body>
    </html>
  );
  return `<!doctype html>${renderToStaticMarkup(page)}`;
}

import escape from 'escape-html';
import { singleLine } from '@domain/account/profile';
import type { Language } from '@domain/shared/language';
import type { Attachment, Mail } from '../core/mailer';

export interface Row {
  label: string;
  value: string;
  strong?: boolean;
}

/** A paragraph, a table or a button. */
type Block = string | Row[] | { label: string; url: string };

/** A mail's content, all of it plain text. */
export interface EmailContent {
  language: Language;
  subject: string;
  heading: string;
  blocks: Block[];
  attachments?: Attachment[];
}

const GREEN = '#045742';
const PAGE =
  'margin:0;font:18px/1.45 -apple-system,Segoe UI,Roboto,Arial,sans-serif;color:#0c1d2b;background:#fff';
const BANNER = `padding:20px 24px;font-size:26px;font-weight:700;color:#fff;background:${GREEN}`;
const BUTTON = `display:inline-block;padding:16px 24px;border-radius:12px;font-weight:600;text-decoration:none;color:#fff;background:${GREEN}`;

function asText(block: Block): string {
  if (typeof block === 'string') return singleLine(block);
  if (!Array.isArray(block)) return `${block.label}:\n${block.url}`;
  return block.map(({ label, value }) => singleLine(`${label}: ${value}`)).join('\n');
}

function rowAsHtml({ label, value, strong }: Row): string {
  const cell = `padding:4px 0;vertical-align:top;font-weight:${strong ? 700 : 400}`;
  return `<tr><th scope="row" align="left" style="${cell};padding-right:16px">${escape(label)}</th><td align="right" style="${cell};overflow-wrap:anywhere">${escape(value)}</td></tr>`;
}

function asHtml(block: Block): string {
  if (typeof block === 'string') return `<p>${escape(block)}</p>`;
  if (!Array.isArray(block)) {
    return `<p><a href="${escape(block.url)}" style="${BUTTON}">${escape(block.label)}</a></p>`;
  }
  return `<table width="100%" style="padding:12px 0;border-top:1px solid #dae0e3">${block.map(rowAsHtml).join('')}</table>`;
}

/** Renders the content as text and as HTML. Nothing in it can become markup, a header or a line. */
export function composeMail(
  to: Mail['to'],
  { language, subject, heading, blocks, attachments }: EmailContent,
): Mail {
  return {
    to: { name: singleLine(to.name), address: to.address },
    attachments,
    subject: singleLine(`${subject} – Fjordvei`),
    text: [heading, ...blocks].map(asText).join('\n\n'),
    html: [
      `<!doctype html><html lang="${language}">`,
      '<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>',
      `<body style="${PAGE}"><div style="max-width:560px;margin:auto">`,
      `<div style="${BANNER}">Fjordvei</div><div style="padding:8px 24px 24px">`,
      `<h1 style="font-size:26px">${escape(heading)}</h1>`,
      ...blocks.map(asHtml),
      '</div></div></body></html>',
    ].join('\n'),
  };
}

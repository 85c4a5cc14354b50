import { normalizeText } from '../../common/parseInput';

const SCHEME = /^[a-z][a-z\d+.-]*:/i;
const WEB_HOST = /^(localhost|[^\s/:?#@.]+(\.[^\s/:?#@.]+)+)(:\d+)?([/?#]|$)/i;
const EMAIL_ADDRESS = /^[^\s@<>:/]+@[^\s@<>:/]+$/;
const COORDINATES = /^\(?(-?\d{1,2}(?:\.\d+)?)(?:\s*,\s*|\s+)(-?\d{1,3}(?:\.\d+)?)\)?$/;
/** Spaces, punctuation, Unicode dashes, and the direction marks that contact apps copy along. */
const PHONE_SEPARATORS = /[\s()./\u200e\u200f\u2010-\u2015\u202a-\u202e\u2066-\u2069-]/g;

/** `encodeURIComponent` throws on an unpaired surrogate, so each becomes U+FFFD first. */
function encodeUriPart(text: string): string {
  const isSurrogate = (character: string) =>
    character.length === 1 && /[\ud800-\udfff]/.test(character);
  return encodeURIComponent(
    [...text].map((character) => (isSurrogate(character) ? '\ufffd' : character)).join(''),
  );
}

/** Converts a link as typed to a URI, or returns `undefined` if `text` is not a link. */
export function parseLink(text: string): string | undefined {
  const uri = text.replace(/\s/g, encodeURIComponent);
  if (WEB_HOST.test(text)) return `https://${uri}`;
  // Android matches schemes case-sensitively, and keyboards capitalise the first letter.
  if (SCHEME.test(text)) {
    return /^https?:\/*$/i.test(text)
      ? undefined
      : uri.replace(SCHEME, (scheme) => scheme.toLowerCase());
  }
  return EMAIL_ADDRESS.test(text) ? `mailto:${text}` : undefined;
}

/** Reduces a phone number as typed to the characters that are dialled. */
export function normalizePhoneNumber(text: string): string {
  const number = normalizeText(text).replace(/^tel:/, '');
  // In "+44 (0)20…", the trunk prefix is not dialled after a country code.
  return (number.includes('+') ? number.replace('(0)', '') : number).replace(PHONE_SEPARATORS, '');
}

export function isPhoneNumber(text: string): boolean {
  const number = normalizePhoneNumber(text);
  return /^[\d+*#,;]+$/.test(number) && /\d/.test(number);
}

/** An unescaped "#" would start the URI's fragment and truncate the number. */
export function createPhoneUri(scheme: 'tel' | 'smsto', number: string): string {
  return `${scheme}:${normalizePhoneNumber(number).replaceAll('#', '%23')}`;
}

/** Splits recipients such as `"Lee, Ana" <ana@example.com>; bo@example.com` into addresses. */
function splitEmailAddresses(text: string): string[] {
  return text
    .replace(/^mailto:/i, '')
    .replace(/"[^"]*"/g, '')
    .split(/[,;]/)
    .flatMap((recipient) => recipient.replace(/^[^<@]*<([^<>]*)>/, '$1').split(/\s+/))
    .filter((address) => address !== '');
}

export function isEmailAddressList(text: string): boolean {
  const addresses = splitEmailAddresses(text);
  return addresses.length > 0 && addresses.every((address) => EMAIL_ADDRESS.test(address));
}

export function createEmailUri({
  to = '',
  subject,
  body,
}: {
  to?: string;
  subject?: string;
  body?: string;
}): string {
  const recipients = splitEmailAddresses(to).map((address) =>
    encodeUriPart(address).replace('%40', '@'),
  );
  const query = Object.entries({ subject, body })
    .flatMap(([name, value]) => (value ? [`${name}=${encodeUriPart(value)}`] : []))
    .join('&');
  return `mailto:${recipients.join(',')}${query && `?${query}`}`;
}

/** Builds a `geo:` URI from "latitude, longitude" or from an address to search for. */
export function createGeoUri(text: string): string {
  const match = COORDINATES.exec(text);
  if (!match || Math.abs(Number(match[1])) > 90 || Math.abs(Number(match[2])) > 180) {
    return `geo:0,0?q=${encodeUriPart(text)}`;
  }
  const position = `${match[1]},${match[2]}`;
  return `geo:${position}?q=${position}`;
}

import { DomUtils, parseDocument } from 'htmlparser2';
import { jsonrepair } from 'jsonrepair';
import { normalizeWhitespace } from '../page';

export type JsonObject = Record<string, unknown>;

const MAX_DEPTH = 14;
/** What a template prints for a missing value. */
const UNFILLED_VALUE_PATTERN = /^(?:null|undefined|\$[a-z]\w+|\{\{.*)$/i;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function toArray(value: unknown): unknown[] {
  if (value === undefined || value === null) return [];
  return Array.isArray(value) ? value : [value];
}

export function toObjects(value: unknown): JsonObject[] {
  return toArray(value).flat().filter(isJsonObject);
}

function removeHtml(text: string): string {
  return /&#?\w+;|<\/?\w+>/.test(text) ? DomUtils.textContent(parseDocument(text)) : text;
}

/** The text of a value that may be a string, a number, a list or a node with a name. */
export function toText(value: unknown): string | undefined {
  const [first] = toArray(value);
  if (isJsonObject(first)) return toText(first.name ?? first['@value']);
  if (typeof first === 'number') return String(first);
  if (typeof first !== 'string' || UNFILLED_VALUE_PATTERN.test(first)) return undefined;
  // Templates often leave HTML entities and tags inside JSON strings, and some escape them twice.
  return normalizeWhitespace(removeHtml(removeHtml(first))) || undefined;
}

export function parseJson(source: string): unknown {
  try {
    return JSON.parse(source);
  } catch {
    return undefined;
  }
}

/** Also accepts the raw line breaks, trailing commas and comments that templates produce. */
export function parseLenientJson(source: string): unknown {
  try {
    return parseJson(source) ?? JSON.parse(jsonrepair(source.replace(/<!--|-->|[\n\r\t]/g, ' ')));
  } catch {
    return undefined;
  }
}

/** Visits objects depth first. `visit` returns whether to descend into the object. */
export function walkObjects(
  value: unknown,
  visit: (object: JsonObject, key: string) => boolean,
  key = '',
  depth = 0,
): void {
  if (depth > MAX_DEPTH || typeof value !== 'object' || value === null) return;
  if (Array.isArray(value)) {
    for (const item of value) walkObjects(item, visit, key, depth + 1);
  } else if (isJsonObject(value) && visit(value, key)) {
    for (const childKey in value) walkObjects(value[childKey], visit, childKey, depth + 1);
  }
}

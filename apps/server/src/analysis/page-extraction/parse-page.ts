import { Parser } from 'htmlparser2';
import { createAttributes, isHiddenByAttributes, setAttribute } from './element-attributes';
import { BLOCK_BREAK, INLINE_BREAK, normalizeWhitespace } from './page';
import type { Page, PageElement } from './page';

const INLINE_TAGS = new Set(
  'a abbr b bdi big data del em font i ins mark s small span strike strong sub sup time u'.split(
    ' ',
  ),
);
const NON_TEXT_TAGS = new Set(
  'script style title svg template noscript textarea iframe'.split(' '),
);

function isHidden({ tag, attributes, parent }: PageElement): boolean {
  // Pages hide the whole document until their scripts have run.
  if (tag === 'html' || tag === 'body') return false;
  return (parent?.isHidden ?? false) || isHiddenByAttributes(attributes);
}

function collectMetadata(page: Page, { tag, attributes }: PageElement): void {
  if (tag === 'meta' && attributes.content) {
    const key = (attributes.property ?? attributes.name)?.toLowerCase();
    if (key && !page.meta.has(key)) page.meta.set(key, normalizeWhitespace(attributes.content));
  } else if (tag === 'html') {
    page.language ||= attributes.lang ?? '';
  }
}

/**
 * Scripts, styles and icons are about half of a page, and their end is found faster by a search than by
 * the tokenizer. `takeSource` returns false when the tag opened nothing, as inside a comment.
 */
function writeHtml(
  parser: Parser,
  html: string,
  takeSource: (tag: string, source: string) => boolean,
): void {
  const openTagPattern = /<(script|style|svg)(?:\s[^<>]*)?>/g;
  let writtenLength = 0;
  for (let match = openTagPattern.exec(html); match; match = openTagPattern.exec(html)) {
    const tag = match[1] ?? '';
    const sourceStart = openTagPattern.lastIndex;
    const closeTagPattern = new RegExp(`</${tag}[\\s/>]`, 'gi');
    closeTagPattern.lastIndex = sourceStart;
    const sourceEnd = closeTagPattern.exec(html)?.index;
    if (sourceEnd === undefined) break;

    parser.write(html.slice(writtenLength, sourceStart));
    writtenLength = takeSource(tag, html.slice(sourceStart, sourceEnd)) ? sourceEnd : sourceStart;
    openTagPattern.lastIndex = writtenLength;
  }
  parser.end(html.slice(writtenLength));
}

/** One streaming pass that builds no DOM tree, which is what keeps extraction fast. */
export function parsePage(html: string, url: URL): Page {
  const page: Page = {
    url,
    language: '',
    documentTitle: '',

    meta: new Map(),
    scripts: [],
    text: '',
    elements: [],
    textNodes: [],
  };
  let current: PageElement | null = null;
  /** The element whose attributes are still arriving. */
  let unfinished: PageElement | null = null;
  let nonTextDepth = 0;
  let visibleLength = 0;
  let pendingText = '';
  let lastCharacter = BLOCK_BREAK;

  function appendText(text: string): void {
    page.text += text;
    lastCharacter = text.slice(-1);
  }

  function finishOpenTag(): void {
    if (!unfinished) return;
    unfinished.isHidden = isHidden(unfinished);
    collectMetadata(page, unfinished);
    unfinished = null;
  }

  function flushText(): void {
    if (pendingText === '') return;
    if (current && nonTextDepth === 0) {
      if (pendingText.trim() !== '') {
        const text = pendingText.replace(/\s+/g, ' ');
        if (lastCharacter !== BLOCK_BREAK) appendText(INLINE_BREAK);
        page.textNodes.push({
          start: page.text.length,
          visibleStart: visibleLength,
          element: current,
        });
        appendText(text);
        if (!current.isHidden) visibleLength += text.length;
      } else if (lastCharacter !== BLOCK_BREAK && lastCharacter !== ' ') {
        appendText(' ');
      }
    }
    pendingText = '';
  }

  function breakBlock(tag: string): void {
    const isBlock = nonTextDepth === 0 && !INLINE_TAGS.has(tag) && tag !== 'meta';
    if (isBlock && lastCharacter !== BLOCK_BREAK) appendText(BLOCK_BREAK);
  }

  const parser = new Parser({
    onopentagname(tag) {
      finishOpenTag();
      flushText();
      if (NON_TEXT_TAGS.has(tag)) nonTextDepth++;
      breakBlock(tag);
      const start = page.text.length;
      const attributes = createAttributes();
      current = {
        tag,
        attributes,
        parent: current,
        start,
        end: start,
        isHidden: false,
        names: undefined,
      };
      unfinished = current;
      page.elements.push(current);
    },
    onattribute(name, value) {
      if (unfinished) setAttribute(unfinished.attributes, name, value);
    },
    ontext(text) {
      finishOpenTag();
      pendingText += text;
    },
    onclosetag() {
      finishOpenTag();
      if (!current) return;
      const { tag, attributes } = current;
      if (tag === 'script') {
        const { type = '', id = '' } = attributes;
        page.scripts.push({ type: type.toLowerCase(), id, source: pendingText });
      } else if (tag === 'title' && nonTextDepth === 1) {
        page.documentTitle ||= normalizeWhitespace(pendingText);
      }
      flushText();
      current.end = page.text.length;
      breakBlock(tag);
      if (NON_TEXT_TAGS.has(tag)) nonTextDepth--;
      current = current.parent;
    },
  });
  writeHtml(parser, html, (tag, source) => {
    const isOpen = current?.tag === tag;
    if (isOpen && tag === 'script') pendingText += source;
    return isOpen;
  });
  return page;
}

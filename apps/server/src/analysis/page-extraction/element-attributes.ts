/** The attributes that extraction reads. One fixed shape keeps access to them fast. */
const EMPTY_ATTRIBUTES = {
  class: undefined,
  id: undefined,
  style: undefined,
  hidden: undefined,
  href: undefined,
  src: undefined,
  alt: undefined,
  lang: undefined,
  name: undefined,
  type: undefined,
  value: undefined,
  content: undefined,
  property: undefined,
  itemprop: undefined,
  itemtype: undefined,
  'data-testid': undefined,
  'data-test': undefined,
  'data-qa': undefined,
  'data-a-strike': undefined,
};

type AttributeName = keyof typeof EMPTY_ATTRIBUTES;
export type ElementAttributes = Record<AttributeName, string | undefined>;

const ATTRIBUTE_NAMES = new Map(
  Object.keys(EMPTY_ATTRIBUTES).map((name) => [name, name as AttributeName]),
);

const HIDDEN_STYLE_PATTERN = /display\s*:\s*none|visibility\s*:\s*hidden/i;
const HIDDEN_CLASS_PATTERN = /(?<!\S)(?:(?:is-|u-|a-|aok-)?hidden|hide|d-none|ng-hide)(?!\S)/;
/** Utility classes such as `hidden md:block` hide an element at some widths only. */
const RESPONSIVE_CLASS_PATTERN = /\w:(?:block|flex|inline|grid)|d-\w\w-(?:block|flex|inline)/;

export function createAttributes(): ElementAttributes {
  return { ...EMPTY_ATTRIBUTES };
}

export function setAttribute(attributes: ElementAttributes, name: string, value: string): void {
  const knownName = ATTRIBUTE_NAMES.get(name);
  if (knownName !== undefined) attributes[knownName] = value;
}

export function isHiddenByAttributes({
  hidden,
  style,
  class: className,
  id,
}: ElementAttributes): boolean {
  // React streams content into `<div hidden id="S:1">` and then reveals it.
  if (hidden !== undefined) return !id?.startsWith('S:');
  if (style !== undefined && HIDDEN_STYLE_PATTERN.test(style)) return true;
  if (className === undefined) return false;
  return HIDDEN_CLASS_PATTERN.test(className) && !RESPONSIVE_CLASS_PATTERN.test(className);
}

import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet, type Insets } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../src/theme';

type HostNode = typeof screen.root;

const isHost = (node: HostNode) => typeof node.type === 'string';
const isControl = (node: HostNode) =>
  node.props.onClick !== undefined || node.props.onPress !== undefined;
const isInput = (node: HostNode) => String(node.type) === 'TextInput';

function getText(node: HostNode | string): string {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

function getLabel({ props }: HostNode): string | undefined {
  return props['aria-label'] ?? props.accessibilityLabel;
}

function getName(node: HostNode): string {
  return (getLabel(node) ?? (isInput(node) ? '' : getText(node))).trim();
}

/** A screen reader treats an accessible view as one element, and cannot reach a control inside it. */
function hasAccessibleAncestor({ parent }: HostNode): boolean {
  if (parent === null || String(parent.type) === 'Modal') return false;
  return (isHost(parent) && parent.props.accessible === true) || hasAccessibleAncestor(parent);
}

/** Text that is drawn into a labelled picture, such as a share card, keeps the picture's scale. */
function isInsideImage({ parent }: HostNode): boolean {
  return parent !== null && (parent.props.role === 'img' || isInsideImage(parent));
}

/** Jest computes no layout, so the target's size is the one that its style guarantees. */
function isLargeEnough({ props }: HostNode): boolean {
  const style = StyleSheet.flatten(props.style) ?? {};
  const { top = 0, bottom = 0, left = 0, right = 0 }: Insets = props.hitSlop ?? {};
  const getSize = (...sizes: unknown[]) =>
    Math.max(0, ...sizes.filter((size) => typeof size === 'number'));
  const height = getSize(style.minHeight, style.height) + top + bottom;
  const width = getSize(style.minWidth, style.width) + left + right;
  return height >= MIN_TOUCH_SIZE && (width >= MIN_TOUCH_SIZE || style.flex === 1);
}

function listDefects(node: HostNode): string[] {
  const { props } = node;
  const isInteractive = isControl(node) || isInput(node);
  const defects = {
    'has no role': isControl(node) && !isInput(node) && !(props.role ?? props.accessibilityRole),
    'has no name': isInteractive && getName(node) === '',
    'is inside another accessible element': isInteractive && hasAccessibleAncestor(node),
    'is smaller than 44 points': isInteractive && !isLargeEnough(node),
    'ignores the font scale': props.allowFontScaling === false && !isInsideImage(node),
  };
  return Object.entries(defects).flatMap(([defect, isPresent]) =>
    isPresent ? [`${String(node.type)} "${getName(node)}" ${defect}`] : [],
  );
}

/** Audits what a screen reader can reach in the rendered tree. */
export function auditAccessibility(): { controlCount: number; defects: string[] } {
  const cache = new WeakMap<HostNode, boolean>();
  const nodes = screen.UNSAFE_root.findAll(isHost).filter(
    (node) => !isHiddenFromAccessibility(node, { cache }),
  );
  return { controlCount: nodes.filter(isControl).length, defects: nodes.flatMap(listDefects) };
}

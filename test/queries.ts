// Testing Library joins a control's texts without spaces and includes hidden icon glyphs. These
// queries use the name that a screen reader announces, such as "Egg 56 g 1 block".
import { screen } from '@testing-library/react-native';

export type Name = string | RegExp;

function collectText(node, isInsideText = false): string {
  if (typeof node === 'string') return node;
  if (node.props['aria-hidden']) return '';
  const isText = isInsideText || node.type === 'Text';
  return node.children.map((child) => collectText(child, isText)).join(isText ? '' : ' ');
}

function getAccessibleName(element): string {
  return element.props.accessibilityLabel ?? collectText(element).replace(/\s+/g, ' ').trim();
}

export function listNames(role: string): string[] {
  return screen.queryAllByRole(role).map(getAccessibleName);
}

/** The first visible element with `role` whose name matches. */
export function getControl(role: string, name: Name) {
  const element = screen.queryAllByRole(role).find((candidate) => {
    const candidateName = getAccessibleName(candidate);
    return typeof name === 'string' ? candidateName === name : name.test(candidateName);
  });
  if (element) return element;
  throw new Error(`no ${role} has name ${name}; the names are ${JSON.stringify(listNames(role))}`);
}

export function getButton(name: Name) {
  return getControl('button', name);
}

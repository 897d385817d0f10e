// Most scanners press the keys of a US keyboard, whatever layout the computer has.

const pairs = (from: string, to: string): Map<string, string> =>
  new Map([...from].map((character, index) => [character, to.charAt(index)]));

const TURKISH_Q_TO_US = pairs('ı"*-ğü,şiöç.é\'^+&/()=?_ĞÜ;ŞİÖÇ:', 'i`-=[]\\;\',./~@#$^&*()_+{}|:"<>?');

/** What a US scanner meant when a Turkish-Q computer received this text. */
export function fromTurkishQ(text: string): string {
  return [...text].map((character) => TURKISH_Q_TO_US.get(character) ?? character).join('');
}

const US_PUNCTUATION: Record<string, string> = {
  Backquote: '`~',
  Minus: '-_',
  Equal: '=+',
  BracketLeft: '[{',
  BracketRight: ']}',
  Backslash: '\\|',
  Semicolon: ';:',
  Quote: '\'"',
  Comma: ',<',
  Period: '.>',
  Slash: '/?',
};
const US_SHIFTED_DIGITS = ')!@#$%^&*(';

/** The character that a physical key, named as in `KeyboardEvent.code`, has on a US keyboard. */
export function usCharacter(key: string, shifted: boolean): string | undefined {
  const last = key.slice(-1);
  if (key.startsWith('Key')) return shifted ? last : last.toLowerCase();
  if (key.startsWith('Digit')) return shifted ? US_SHIFTED_DIGITS[Number(last)] : last;
  return US_PUNCTUATION[key]?.[shifted ? 1 : 0];
}

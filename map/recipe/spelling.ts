/** The registry keeps old forms that signs and addresses have dropped, and writes 埆 for 埇. */
const ON_SIGNS: Record<string, string> = {
  檮: '梼',
  澤: '沢',
  濱: '浜',
  與: '与',
  壽: '寿',
  埆: '埇',
};

/** Forms that the census and the registry use for one another. */
const INTERCHANGEABLE: Record<string, string> = {
  ヶ: 'ケ',
  の: 'ノ',
  之: 'ノ',
  野: 'ノ',
  藪: '薮',
  峯: '峰',
  淵: '渕',
  﨑: '崎',
  龍: '竜',
  槇: '槙',
  舟: '船',
  埇: 'そね',
};

export function asOnSigns(name: string): string {
  return swap(name, ON_SIGNS);
}

/** Two spellings are of the same name when their keys are equal. */
export function spellingKey(name: string): string {
  return swap(asOnSigns(name.normalize('NFKC')), INTERCHANGEABLE);
}

function swap(name: string, forms: Record<string, string>): string {
  return Array.from(name, character => forms[character] ?? character).join('');
}

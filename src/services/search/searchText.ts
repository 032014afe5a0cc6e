/** The spellings of one word of a query, any of which is a match. */
export type SearchTerm = string[]

const DIACRITIC_OR_SOFT_HYPHEN = /[\u0300-\u036f\u00ad]/g
/** Letters that NFD does not decompose, and the punctuation that keyboards substitute. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '„': '"',
  '“': '"',
  '”': '"',
  '–': '-',
}
const REPLACED_CHARACTER = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g')
const UMLAUT_DIGRAPH = /([aou])e/g
const WORD_WITH_DIGRAPH = /\s\S*?[aou]e\S*/g

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(DIACRITIC_OR_SOFT_HYPHEN, '')
    .replace(REPLACED_CHARACTER, (character) => REPLACEMENTS[character] ?? character)
}

function collapseDigraphs(text: string): string {
  return text.replace(UMLAUT_DIGRAPH, '$1')
}

/**
 * A word with "ae", "oe" or "ue" appears twice, as written and without the "e", because the pair
 * can be an umlaut ("Mueller") or span the parts of a compound ("Bauerlaubnis").
 */
export function toSearchText(text: string): string {
  const normalizedText = normalizeText(` ${text}`)
  const digraphWords = normalizedText.match(WORD_WITH_DIGRAPH) ?? []
  return normalizedText + collapseDigraphs(digraphWords.join(''))
}

export function parseQuery(query: string): SearchTerm[] {
  const words = normalizeText(query).match(/\S+/g) ?? []
  return [...new Set(words)].map((word) => [...new Set([word, collapseDigraphs(word)])])
}

export function containsTerm(searchText: string, term: SearchTerm): boolean {
  return term.some((spelling) => searchText.includes(spelling))
}

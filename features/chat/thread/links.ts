const LINK_PATTERN = /\b(?:https?:\/\/|www\.)(?:[^\s<>()]|\([^\s<>()]*\))+/gi;
const TRAILING_PUNCTUATION = /[.,;:!?'"’”]+$/;

interface TextSegment {
  text: string;
  url?: string;
}

/** Splits `text` into plain segments and web links. No other scheme becomes a link. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of text.matchAll(LINK_PATTERN)) {
    const link = match[0].replace(TRAILING_PUNCTUATION, '');
    segments.push(
      { text: text.slice(offset, match.index) },
      { text: link, url: /^www/i.test(link) ? `https://${link}` : link },
    );
    offset = match.index + link.length;
  }
  return [...segments, { text: text.slice(offset) }].filter((segment) => segment.text);
}

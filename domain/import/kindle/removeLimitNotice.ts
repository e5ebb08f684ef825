const TRAILING_ANGLE_BRACKETS = /[<＜]([^<>＜＞=\n]{10,200})[>＞]$/;
const LIMIT_WORD = /l[ií]mie?t|m[aá]xim|massim|grenze|erreicht|достиг|лимит|上限|限制/i;
const SENTENCE = /\s.+\s|[\u4e00-\u9fff]/;

/**
 * Removes the sentence in angle brackets that a Kindle writes once the publisher's clipping limit
 * is reached. Its wording varies, but brackets alone would also match code such as `<limits.h>`.
 */
export function removeLimitNotice(text: string): string {
  const [notice, content = ""] = TRAILING_ANGLE_BRACKETS.exec(text) ?? [];
  const isNotice = notice && LIMIT_WORD.test(content.normalize()) && SENTENCE.test(content);
  return isNotice ? text.slice(0, -notice.length).trim() : text;
}

/** The characters 0x80 to 0xFF of code page 850. Its lower-case accents are also those of 437. */
const UPPER_HALF =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑªº¿®¬½¼¡«»░▒▓│┤ÁÂÀ©╣║╗╝¢¥┐└┴┬├─┼ãÃ╚╔╩╦╠═╬¤ðÐÊËÈıÍÎÏ┘┌█▄¦Ì▀ÓßÔÒõÕµþÞÚÛÙýÝ¯´\u00ad±‗¾¶§÷¸°¨·¹³²■\u00a0';

/** Decodes the DOS code page of Western Europe, which `TextDecoder` does not have. */
export function decodeDosText(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => UPPER_HALF[byte - 0x80] ?? String.fromCharCode(byte)).join('');
}

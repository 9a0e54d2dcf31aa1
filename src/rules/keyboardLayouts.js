// A typing scanner sends keys, not characters. Set to another layout than the phone's, it types
// other characters. Each layout lists the same keys in the same order, plain and then with Shift.
// The keys left out are the same in all of them.
const US = '1234567890-=[]\\;\',./qwyazm!@#$%^&*()_+{}|:"<>?QWYAZM';
const OTHERS = Object.values({
  spain: '1234567890\'¡`+çñ´,.-qwyazm!"·$%&/()=?¿^*ÇÑ¨;:_QWYAZM',
  latinAmerica: '1234567890\'¿´+}ñ{,.-qwyazm!"#$%&/()=?¡¨*]Ñ[;:_QWYAZM',
  brazil: '1234567890-=´[]ç~,.;qwyazm!@#$%¨&*()_+`{}Ç^<>:QWYAZM',
  italy: '1234567890\'ìè+ùòà,.-qwyazm!"£$%&/()=?^é*§ç°;:_QWYAZM',
  germany: '1234567890ß´ü+#öä,.-qwzaym!"§$%&/()=?`Ü*\'ÖÄ;:_QWZAYM',
  france: '&é"\'(-è_çà)=^$*mù;:!azyqw,1234567890°+¨£µM%./§AZYQW?',
});

const retype = (text, from, to) =>
  Array.from(text, typed => to[from.indexOf(typed)] ?? typed).join('');

/** What the label may say, if one of the scanner and the phone has the US layout and one has not. */
export function onOtherLayouts(typed) {
  const readings = new Set(
    OTHERS.flatMap(other => [
      retype(typed, other, US),
      retype(typed, US, other),
    ]),
  );
  readings.delete(typed);
  return [...readings];
}

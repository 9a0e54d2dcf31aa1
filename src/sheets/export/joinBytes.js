export function joinBytes(pieces) {
  const joined = new Uint8Array(
    pieces.reduce((size, piece) => size + piece.length, 0),
  );
  let offset = 0;
  for (const piece of pieces) {
    joined.set(piece, offset);
    offset += piece.length;
  }
  return joined;
}

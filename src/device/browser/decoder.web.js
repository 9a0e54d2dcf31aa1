// Started with the app, so that the first scan works offline. In a worker, so
// that decoding never delays a tap.
const worker = new Worker(
  new URL('./decoderWorker.web.js', window.location.href),
);

let hasFailed = false;
worker.addEventListener('error', () => {
  hasFailed = true;
});

/** `{ reads, shown }`: the codes in the part of its picture that the video shows, and that part's size. */
export async function decodePicture(video) {
  if (hasFailed) {
    throw new Error('The barcode decoder did not load');
  }
  const view = { width: video.clientWidth, height: video.clientHeight };
  const picture = await createImageBitmap(video);
  const { port1: answer, port2: reply } = new MessageChannel();
  worker.postMessage({ picture, view }, [picture, reply]);
  const { data } = await new Promise(resolve => {
    answer.onmessage = resolve;
  });
  answer.close();
  if (data.error) {
    throw new Error(data.error);
  }
  return data;
}

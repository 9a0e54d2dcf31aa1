import { toFrame } from '../camera/frames.js';
import { decodePicture } from './decoder.web.js';

const CONSTRAINTS = {
  video: { facingMode: 'environment', width: 1280, height: 720 },
};

/** One waits while another is decoded, so that a late answer does not cost the next picture. */
const MOST_PICTURES_OUT = 2;

async function readFrame(video) {
  const { reads, shown } = await decodePicture(video);
  return toFrame(reads, shown);
}

/** Shows the camera in the video and decodes its pictures. Returns the function that stops it. */
export function runCamera(video, { onStarted, onFrame, onError }) {
  let stream = null;
  let isStopped = false;
  let picturesOut = 0;

  function stop() {
    isStopped = true;
    stream?.getTracks().forEach(track => track.stop());
  }

  function fail(error) {
    if (!isStopped) {
      stop();
      onError(error);
    }
  }

  // Called once for each new picture, so no read is ever repeated.
  function onPicture() {
    if (isStopped) {
      return;
    }
    video.requestVideoFrameCallback(onPicture);
    const isShown = video.clientWidth > 0 && video.clientHeight > 0;
    if (isShown && picturesOut < MOST_PICTURES_OUT) {
      picturesOut += 1;
      readFrame(video).then(frame => {
        picturesOut -= 1;
        if (!isStopped) {
          onFrame(frame);
        }
      }, fail);
    }
  }

  async function start() {
    stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
    if (isStopped) {
      stop();
      return;
    }
    const [track] = stream.getVideoTracks();
    track.onended = () => fail(new Error('The camera was taken away'));
    video.srcObject = stream;
    await video.play();
    if (!isStopped) {
      onStarted(track);
      video.requestVideoFrameCallback(onPicture);
    }
  }

  start().catch(fail);
  return stop;
}

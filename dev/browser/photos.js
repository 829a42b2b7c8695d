import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

const deniedSources = new Set();

function openCamera() {
  return navigator.mediaDevices.getUserMedia({ video: true });
}

function closeCamera(stream) {
  stream.getTracks().forEach((track) => track.stop());
}

function CameraView({ ref, onCameraReady, onMountError }) {
  const videoRef = useRef(null);
  const reportError = useEffectEvent(onMountError);

  useEffect(() => {
    const video = videoRef.current;
    const streamPromise = openCamera().then((stream) => (video.srcObject = stream));
    streamPromise.catch((error) => reportError(error));
    return () => streamPromise.then(closeCamera, () => {});
  }, []);

  useImperativeHandle(ref, () => ({
    async takePictureAsync() {
      const video = videoRef.current;
      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
      canvas.getContext('2d').drawImage(video, 0, 0);
      return { uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' })) };
    },
  }));

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      aria-hidden
      onLoadedData={onCameraReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

export const photos = {
  CameraView,

  isAccessDenied: async (source) => deniedSources.has(source),

  async requestAccess(source) {
    if (source === 'camera') await openCamera().then(closeCamera, () => deniedSources.add(source));
    return !deniedSources.has(source);
  },

  // A page cannot open the browser's settings, so the next press asks again.
  openSettings: async () => deniedSources.clear(),

  pickImages() {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: true,
    });
    return new Promise((resolve) => {
      input.onchange = () => resolve([...input.files].map((file) => URL.createObjectURL(file)));
      input.oncancel = () => resolve([]);
      input.click();
    });
  },

  prepareUpload: async (uri) => (await fetch(uri)).blob(),
};

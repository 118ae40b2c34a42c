export default function stopPreview() {
  return globalThis.previewServer.stop();
}

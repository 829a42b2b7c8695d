import { createRasterPdf } from './rasterPdf';

const CACHE_NAME = 'documents';

function getCacheKey(path) {
  return `${window.location.origin}/${CACHE_NAME}/${path}`;
}

async function writeFile(path, content) {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheKey(path), new Response(content));
}

async function readFile(path) {
  const response = await caches.match(getCacheKey(path));
  return new File([await response.blob()], path.split('/').at(-1), { type: 'application/pdf' });
}

/** Keeps the PDFs in the Cache API. Sharing downloads the file, and printing opens it in a tab. */
export const documentFiles = {
  printToFile: async (path, options) => writeFile(path, await createRasterPdf(options)),
  downloadFile: async (path, fetchContent) => writeFile(path, await fetchContent()),
  hasFile: async (path) => Boolean(await caches.match(getCacheKey(path))),
  getUploadPart: readFile,

  async shareFile(path) {
    const file = await readFile(path);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
  },

  async sendToPrinter(path) {
    window.open(URL.createObjectURL(await readFile(path)));
  },

  async deleteDirectory(path) {
    const cache = await caches.open(CACHE_NAME);
    const requests = await cache.keys();
    const contents = requests.filter(({ url }) => url.startsWith(getCacheKey(`${path}/`)));
    await Promise.all(contents.map((request) => cache.delete(request)));
  },

  erasePrivateData: () => caches.delete(CACHE_NAME),
};

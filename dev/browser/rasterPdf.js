/** A web page cannot print to a file, so this builds a PDF from a picture of each `.page`. */

const PIXELS_PER_POINT = 2;
const CSS_PIXELS_PER_POINT = 96 / 72;

async function renderJpeg(style, page, { width, height }) {
  const markup = [style, page].map((node) => new XMLSerializer().serializeToString(node)).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg"
      width="${width * CSS_PIXELS_PER_POINT}" height="${height * CSS_PIXELS_PER_POINT}">
    <rect width="100%" height="100%" fill="white"/>
    <foreignObject width="100%" height="100%">
      <body xmlns="http://www.w3.org/1999/xhtml">${markup}</body>
    </foreignObject>
  </svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = width * PIXELS_PER_POINT;
  canvas.height = height * PIXELS_PER_POINT;
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return atob(canvas.toDataURL('image/jpeg', 0.85).split(',')[1]);
}

function createStream(entries, content) {
  return `<< ${entries} /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

function createPageObjects(jpeg, pageNumber, { width, height }) {
  return [
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Contents ${pageNumber + 1} 0 R
      /Resources << /XObject << /Picture ${pageNumber + 2} 0 R >> >> >>`,
    createStream('', `${width} 0 0 ${height} 0 0 cm /Picture Do`),
    createStream(
      `/Subtype /Image /Width ${width * PIXELS_PER_POINT} /Height ${height * PIXELS_PER_POINT}
        /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode`,
      jpeg,
    ),
  ];
}

function serializeObjects(objects) {
  let file = '%PDF-1.4\n';
  let offsetTable = '0000000000 65535 f \n';
  objects.forEach((object, index) => {
    offsetTable += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const size = objects.length + 1;
  const trailer = `trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${file.length}\n%%EOF\n`;
  return Uint8Array.from(`${file}xref\n0 ${size}\n${offsetTable}${trailer}`, (character) =>
    character.charCodeAt(0),
  );
}

export async function createRasterPdf({ html, pageSize }) {
  const parsedDocument = new DOMParser().parseFromString(html, 'text/html');
  const style = parsedDocument.querySelector('style');
  const pages = [...parsedDocument.querySelectorAll('.page')];
  const jpegs = await Promise.all(pages.map((page) => renderJpeg(style, page, pageSize)));

  // Objects 1 and 2 are the catalog and the page tree. Each page then takes three.
  const pageNumbers = pages.map((_, index) => 3 + 3 * index);
  const pageReferences = pageNumbers.map((number) => `${number} 0 R`).join(' ');
  return serializeObjects([
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences}] >>`,
    ...jpegs.flatMap((jpeg, index) => createPageObjects(jpeg, pageNumbers[index], pageSize)),
  ]);
}

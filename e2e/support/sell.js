import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';

import { createPlate, PHOTO_PATH } from './api';
import { getButton, getInput, pickOption } from './app';

/** A sample photo when SAMPLE_PHOTO_DIRECTORY has it, and the app icon otherwise. */
export function getPhotoPath(name) {
  const samplePath = path.join(process.env.SAMPLE_PHOTO_DIRECTORY ?? '', `${name}.jpg`);
  return existsSync(samplePath) ? samplePath : PHOTO_PATH;
}

export function pressContinue(page) {
  return getButton(page, 'Continuar').click();
}

export function chooseRadio(page, groupName, optionName) {
  const group = page.getByRole('radiogroup', { name: groupName });
  return group.getByRole('radio', { name: optionName }).click();
}

export async function pickVehicle(page, { make = 'Nissan', model = 'Kicks', year = '2020' } = {}) {
  await pickOption(page, 'Marca', make);
  await pickOption(page, 'Línea', model);
  await pickOption(page, 'Año', year);
}

export async function fillPlateStep(page, { plate = createPlate(), ...vehicle } = {}) {
  await getInput(page, 'Placa').fill(plate);
  await pickVehicle(page, vehicle);
}

export async function fillDetailsStep(page, km = '48.300') {
  await getInput(page, 'Kilometraje').fill(km);
  await chooseRadio(page, 'Caja', 'Automática');
}

export async function chooseGalleryFiles(page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Galería').click();
  await (await fileChooser).setFiles(files);
}

/** Fills the form from an empty plate step up to the papers step. */
export async function fillUntilPapersStep(page, { photoPaths = [PHOTO_PATH], ...vehicle } = {}) {
  await fillPlateStep(page, vehicle);
  await pressContinue(page);
  await fillDetailsStep(page);
  await pressContinue(page);
  await chooseGalleryFiles(page, photoPaths);
  await expect(getButton(page, `Foto ${photoPaths.length}: Lista`)).toBeVisible();
  await pressContinue(page);
}

/** Gives the page a camera that films a grey frame, or one whose permission is denied. */
export function installFakeCamera(page, { isAllowed }) {
  return page.addInitScript((isCameraAllowed) => {
    navigator.mediaDevices.getUserMedia = async () => {
      if (!isCameraAllowed) throw new DOMException('Permission denied', 'NotAllowedError');
      const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
      const context = Object.assign(canvas.getContext('2d'), { fillStyle: 'dimgray' });
      setInterval(() => context.fillRect(0, 0, 640, 480), 100);
      return canvas.captureStream();
    };
  }, isAllowed);
}

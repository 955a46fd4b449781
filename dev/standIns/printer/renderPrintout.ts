import {Buffer} from 'buffer';
import escape from 'lodash/escape';
import {ready as zplRenderer} from 'zpl-renderer-js';
import {createQrPath} from '../../../src/services/printing/paper/qrCode';
import type {PaperElement, Printout} from './Firmware';

const DOTS_PER_MM = 8;
const LINE_SPACING_DOTS = 30;
const CHARACTER_WIDTH_DOTS = 12;
/** A monospaced font advances 0.6 em. */
const FONT_SIZE_DOTS = 20;

function getHeightDots(element: PaperElement): number {
  return element.kind === 'text'
    ? LINE_SPACING_DOTS * element.scale
    : element.rows.length * element.pixelDots;
}

function renderElement(element: PaperElement, top: number, widthDots: number): string {
  if (element.kind === 'bitmap') {
    const {rows, pixelDots, isCentered} = element;
    const left = isCentered ? Math.floor((widthDots - (rows[0]?.length ?? 0) * pixelDots) / 2) : 0;
    return `<path transform="translate(${left} ${top}) scale(${pixelDots})" d="${createQrPath(rows)}"/>`;
  }
  const {text, scale, isBold, isInverted} = element;
  const background = `<rect y="2" width="${text.length * CHARACTER_WIDTH_DOTS}" height="24"/>`;
  const style = `fill="${isInverted ? 'white' : 'black'}" font-weight="${isBold ? 700 : 400}"`;
  return [
    `<g transform="translate(0 ${top}) scale(${scale})">`,
    isInverted ? background : '',
    `<text y="21" xml:space="preserve" ${style}>${escape(text)}</text></g>`,
  ].join('');
}

function renderEscPos(elements: PaperElement[], widthDots: number): string {
  const shapes = [];
  let top = 0;
  for (const element of elements) {
    shapes.push(renderElement(element, top, widthDots));
    top += getHeightDots(element);
  }
  const svg = [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${widthDots}" height="${top}"`,
    ` font-family="monospace" font-size="${FONT_SIZE_DOTS}">`,
    `<rect width="100%" height="100%" fill="white"/>${shapes.join('')}</svg>`,
  ].join('');
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}

async function renderZpl(source: string): Promise<string> {
  const {api} = await zplRenderer;
  const [, widthDots, lengthDots] = /\^PW(\d+)\^LL(\d+)/.exec(source) ?? [];
  const png = await api.zplToBase64Async(
    source,
    Number(widthDots) / DOTS_PER_MM,
    Number(lengthDots) / DOTS_PER_MM,
    DOTS_PER_MM,
  );
  return `data:image/png;base64,${png}`;
}

/** Returns the data URL of an image with one pixel per dot. */
export async function renderPrintout(printout: Printout): Promise<string> {
  return printout.language === 'zpl'
    ? renderZpl(printout.source)
    : renderEscPos(printout.elements, printout.widthDots);
}

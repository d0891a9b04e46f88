import path from "node:path";

import sharp from "sharp";

export interface Font {
  filePath: string;
  family: string;
  weight: number;
  style: "normal" | "italic";
}

const FONT_DIRECTORY = path.resolve(import.meta.dirname, "../../mobile/assets/fonts");

function defineFont(fileName: string, weight: number, style: Font["style"] = "normal"): Font {
  const [family] = fileName.split("-");
  return { filePath: path.join(FONT_DIRECTORY, fileName), family, weight, style };
}

export const FONTS = {
  regular: defineFont("Figtree-Regular.ttf", 400),
  semiBold: defineFont("Figtree-SemiBold.ttf", 600),
  bold: defineFont("Figtree-Bold.ttf", 700),
  serifItalic: defineFont("Fraunces-Italic.ttf", 400, "italic"),
};

function escapeXml(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
}

/** Adds `fonts` to this process's fontconfig, where sharp's SVG renderer finds them by family. */
export async function registerFonts(fonts: Font[]): Promise<void> {
  for (const { filePath } of fonts)
    await sharp({ text: { text: "a", fontfile: filePath } }).metadata();
}

export async function measureTextWidth(text: string, font: Font, sizePt: number): Promise<number> {
  const markup = `<span weight="${font.weight}" style="${font.style}">${escapeXml(text)}</span>`;
  const image = sharp({ text: { text: markup, font: `${font.family} ${sizePt}`, dpi: 72 } });
  return (await image.metadata()).width;
}

/** Returns an SVG element for `text`, centred on `x` with its baseline at `y`. */
export function createTextElement(
  text: string,
  font: Font,
  sizePt: number,
  x: number,
  y: number,
): string {
  return (
    `<text x="${x}" y="${y}" text-anchor="middle" font-family="${font.family}" font-size="${sizePt}" ` +
    `font-weight="${font.weight}" font-style="${font.style}">${escapeXml(text)}</text>`
  );
}

import type { SvgView } from './media';

/**
 * Returns a PNG data URI at the pixel density of the screen. It passes no size to `toDataURL`,
 * because iOS would enlarge the bitmap and not the drawing.
 */
export function rasterizeSvg(svgView: SvgView): Promise<string> {
  return new Promise((resolve, reject) => {
    svgView.toDataURL((base64) => {
      if (base64) {
        resolve(`data:image/png;base64,${base64}`);
      } else {
        reject(new Error('toDataURL returned no image'));
      }
    });
  });
}

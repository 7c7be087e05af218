import { execFileSync } from 'node:child_process';

export const FRAME_RATE = 30;

// Without the explicit BT.709 conversion and tags, players show the white background as pink or gray.
const CLIP_OPTIONS = [
  '-vf scale=flags=accurate_rnd+full_chroma_int:out_color_matrix=bt709:out_range=tv,format=yuv420p',
  '-colorspace bt709 -color_primaries bt709 -color_trc bt709 -color_range tv',
  '-c:v libx264 -preset medium -crf 21 -an -movflags +faststart',
].flatMap((options) => options.split(' '));

function runFfmpeg(frames: Uint8Array[], size: number, outputArguments: string[]): void {
  const inputArguments = `-f rawvideo -pixel_format rgb24 -video_size ${size}x${size} -framerate ${FRAME_RATE} -i -`;
  execFileSync('ffmpeg', ['-loglevel', 'error', '-y', ...inputArguments.split(' '), ...outputArguments], {
    input: Buffer.concat(frames),
  });
}

export function encodeClip(frames: Uint8Array[], size: number, outputPath: string): void {
  runFfmpeg(frames, size, [...CLIP_OPTIONS, outputPath]);
}

export function encodeThumbnail(frame: Uint8Array, size: number, outputPath: string): void {
  runFfmpeg([frame], size, ['-q:v', '3', '-pix_fmt', 'yuvj444p', outputPath]);
}

export function encodeContactSheet(frames: Uint8Array[], size: number, columnCount: number, outputPath: string): void {
  const layout = `${columnCount}x${Math.ceil(frames.length / columnCount)}`;
  runFfmpeg(frames, size, ['-vf', `tile=${layout}:color=white`, '-frames:v', '1', outputPath]);
}

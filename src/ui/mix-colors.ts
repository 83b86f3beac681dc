const CHANNEL_OFFSETS = [1, 3, 5];

/** Composites `foreground` at `opacity` over `background`. Colors are `#RRGGBB`. */
export function mixColors(foreground: string, background: string, opacity: number): string {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const value =
      readChannel(foreground, offset) * opacity + readChannel(background, offset) * (1 - opacity);
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

function readChannel(color: string, offset: number): number {
  return Number.parseInt(color.slice(offset, offset + 2), 16);
}

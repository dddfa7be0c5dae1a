const lightColors = {
  brand: '#F8B132',
  onBrand: '#141414',
  page: '#FFFFFF',
  panel: '#FEF7EA',
  text: '#141414',
  muted: '#5C5C5C',
  line: '#D0D0D0',
  hive: '#A86A00',
  gain: '#1B7A37',
  danger: '#C41414',
  dangerPanel: '#FCEEEE',
  /** The offline strip, a pressed row and a disabled control. */
  shade: '#EEEEEE',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  brand: '#F8B132',
  onBrand: '#141414',
  page: '#141210',
  panel: '#2B2213',
  text: '#F5F1EA',
  muted: '#B5AFA5',
  line: '#3D3933',
  hive: '#F8B132',
  gain: '#62D185',
  danger: '#FF8A80',
  dangerPanel: '#331A18',
  shade: '#2A2723',
};

/** Each is the file's name, which Android goes by, and the PostScript name, which iOS goes by. */
export const fonts = { regular: 'Roboto-Regular', bold: 'Roboto-Bold' };
export const fontSizes = { caption: 12, small: 15, body: 18, heading: 22, figure: 32, hero: 54 };
export const space = { xs: 4, s: 8, m: 16, l: 24, xl: 32 };
export const sizes = { header: 54, control: 50, touch: 44, radius: 6, column: 640 };

export interface AppTheme {
  dark: boolean;
  colors: Record<ColorName, string>;
}

export const lightTheme: AppTheme = { dark: false, colors: lightColors };
export const darkTheme: AppTheme = { dark: true, colors: darkColors };

/** A theme colour inside a styled template: `background-color: ${color('panel')}`. */
export function color(name: ColorName): (props: { theme: AppTheme }) => string {
  return ({ theme }) => theme.colors[name];
}

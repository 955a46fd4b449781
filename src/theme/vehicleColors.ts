import deburr from 'lodash/deburr';

/** Each swatch with its English and Spanish names, in lowercase and without accents. */
const SWATCHES = [
  {color: '#111827', names: ['black', 'negro', 'negra']},
  {color: '#FFFFFF', names: ['white', 'blanco', 'blanca']},
  {color: '#B6BFCB', names: ['silver', 'plata', 'plateado', 'plateada']},
  {color: '#6B7280', names: ['gray', 'grey', 'charcoal', 'gris']},
  {color: '#DC2626', names: ['red', 'rojo', 'roja']},
  {color: '#7F1D1D', names: ['maroon', 'burgundy', 'granate', 'guinda']},
  {color: '#2563EB', names: ['blue', 'navy', 'azul']},
  {color: '#15803D', names: ['green', 'verde']},
  {color: '#0D9488', names: ['teal', 'turquoise', 'turquesa']},
  {color: '#FACC15', names: ['yellow', 'amarillo', 'amarilla']},
  {color: '#C9A227', names: ['gold', 'dorado', 'dorada']},
  {color: '#F97316', names: ['orange', 'naranja', 'anaranjado']},
  {color: '#78350F', names: ['brown', 'bronze', 'marron', 'cafe', 'bronce']},
  {color: '#D9C3A0', names: ['beige', 'tan', 'cream', 'beis', 'crema']},
  {color: '#7E22CE', names: ['purple', 'morado', 'morada']},
  {color: '#F472B6', names: ['pink', 'rosa']},
];

/** Returns the swatch of the first colour that `text` names, such as blue for "Dark blue". */
export function findSwatchColor(text: string): string | undefined {
  const words = deburr(text)
    .toLowerCase()
    .split(/[^a-z]+/);
  return words.flatMap(word => SWATCHES.filter(({names}) => names.includes(word)))[0]?.color;
}

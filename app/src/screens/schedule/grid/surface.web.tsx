import type { DragEvent, KeyboardEvent, ReactElement } from 'react';
import { radius, TARGET } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import type { CellProps, Command, HandleProps, SurfaceProps } from './surfaceProps';

export const HAS_POINTER: boolean = true;

/** Tells a dragged shift from a file or some text. */
const SHIFT_TYPE = 'application/x-shift';

const stepOfKey: Record<string, [rows: number, columns: number]> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
};
const commandOfKey: Record<string, Command> = { x: 'cut', c: 'copy', v: 'paste' };

const buttonsIn = (cell: Element | null | undefined): HTMLElement[] => [
  ...(cell?.querySelectorAll('button') ?? []),
];

/** The list reuses its rows, so their order in the page is not the order in view. */
function firstCellInView(list: HTMLElement): Element | undefined {
  const topOf = (element: Element): number => element.getBoundingClientRect().top;
  return [...list.querySelectorAll('[data-column="0"]')]
    .filter((cell) => topOf(cell) >= topOf(list))
    .sort((one, other) => topOf(one) - topOf(other))[0];
}

/** The whole grid is one stop for Tab, and the arrows lead through it. */
function neighbourOf(
  surface: HTMLElement,
  from: HTMLElement,
  [rows, columns]: [number, number],
): HTMLElement | undefined {
  const cell = from.closest<HTMLElement>('[data-column]');
  if (!cell) return buttonsIn(firstCellInView(from))[0];
  const stacked = buttonsIn(cell);
  const inCell = rows !== 0 && stacked[stacked.indexOf(from) + rows];
  if (inCell) return inCell;
  const [row, column] = [Number(cell.dataset.row) + rows, Number(cell.dataset.column) + columns];
  return buttonsIn(surface.querySelector(`[data-row="${row}"][data-column="${column}"]`)).at(
    rows < 0 ? -1 : 0,
  );
}

export function Surface({ head, onEscape, children }: SurfaceProps): ReactElement {
  const { colors } = useTheme();

  function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key === 'Escape') onEscape();
    const step = stepOfKey[event.key];
    if (!step || event.altKey || event.metaKey || !(event.target instanceof HTMLElement)) return;
    event.preventDefault();
    const next = neighbourOf(event.currentTarget, event.target, step);
    next?.focus({ preventScroll: true });
    next?.scrollIntoView({ block: 'nearest' });
  }

  return (
    <div data-plan onKeyDown={onKeyDown}>
      <style>{`
        [data-plan], [data-column], [data-handle] { display: flex; flex-direction: column; min-width: 0; }
        [data-plan] { flex: 1 1 0; min-height: 0; }
        [data-column], [data-handle] { flex-grow: 1; }
        [data-handle] { position: relative; min-height: ${TARGET}px; }
        [data-handle]:active { opacity: 0.7; }
        [data-handle] button { position: absolute; inset: 0; width: 100%; padding: 0; border: 0; background: none; cursor: pointer; }
        [data-plan-head] { overflow: hidden; flex-shrink: 0; }
        [data-plan-head], [data-plan] [role=group] { scrollbar-gutter: stable; }
        [data-column] button:focus-visible, [data-column][data-over] {
          outline: 2px solid ${colors.accent};
          outline-offset: -2px;
          border-radius: ${radius.row}px;
        }
        [data-handle][draggable=true] button { cursor: grab; }
        @media (hover: hover) {
          [data-column] button:only-child:hover::after { content: '+';   font: 18px sans-serif; color: ${colors.secondary}; }
          [data-column] button:hover { background-image: linear-gradient(${colors.hover}, ${colors.hover}); }
        }
      `}</style>
      <div data-plan-head>{head}</div>
      {children}
    </div>
  );
}

const isCopying = ({ altKey, ctrlKey }: DragEvent): boolean => altKey || ctrlKey;

export function Cell({ row, column, onDrop, children }: CellProps): ReactElement {
  const mark = (event: DragEvent, isOver: boolean): boolean =>
    event.currentTarget.toggleAttribute('data-over', isOver);

  function over(event: DragEvent): void {
    if (!onDrop || !event.dataTransfer.types.includes(SHIFT_TYPE)) return;
    event.preventDefault();
    event.dataTransfer.dropEffect = isCopying(event) ? 'copy' : 'move';
    mark(event, true);
  }

  function drop(event: DragEvent): void {
    event.preventDefault();
    mark(event, false);
    onDrop?.(isCopying(event));
  }

  return (
    <div
      data-row={row}
      data-column={column}
      onDragEnter={over}
      onDragOver={over}
      onDragLeave={(event) => mark(event, false)}
      onDrop={drop}
    >
      {children}
    </div>
  );
}

/** A plain button, as a month has a thousand in view and a `Touchable` takes several times as long to draw. */
export function Handle({ label, onPress, onDrag, onCommand, children }: HandleProps): ReactElement {
  function start({ dataTransfer }: DragEvent): void {
    dataTransfer.setData(SHIFT_TYPE, 'shift');
    dataTransfer.effectAllowed = 'copyMove';
    onDrag?.();
  }

  function onKeyDown(event: KeyboardEvent): void {
    const { key, ctrlKey, metaKey, repeat } = event;
    const isDelete = key === 'Delete' || key === 'Backspace';
    const command = isDelete ? 'delete' : (ctrlKey || metaKey) && commandOfKey[key.toLowerCase()];
    if (!command || !onCommand || repeat) return;
    event.preventDefault();
    onCommand(command);
  }

  return (
    <div data-handle draggable={!!onDrag} onDragStart={start} onKeyDown={onKeyDown}>
      {children}
      <button
        type="button"
        aria-label={label}
        title={children ? label : undefined}
        tabIndex={-1}
        onClick={onPress}
      />
    </div>
  );
}

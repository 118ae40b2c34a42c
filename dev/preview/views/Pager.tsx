import {useEffect, useLayoutEffect, useRef} from 'react';
import type {PointerEvent, ReactElement} from 'react';
import type {PagerProps} from '../../../src/services/NativeViews';

const MIN_DRAG_DISTANCE = 60;

/** Pages by touch, trackpad or mouse drag. */
export function Pager({
  pageIndex,
  onPageChange,
  children,
}: PagerProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const initialPageIndexRef = useRef(pageIndex);
  const dragStartXRef = useRef(0);
  const hasDraggedRef = useRef(false);

  useLayoutEffect(() => {
    const container = containerRef.current;
    container?.scrollTo({
      left: initialPageIndexRef.current * container.clientWidth,
    });
  }, []);

  // Observing the size also restores the page after a hidden screen is shown.
  useEffect(() => {
    const container = containerRef.current;
    if (!container) {
      return;
    }
    const observer = new ResizeObserver(() =>
      container.scrollTo({
        left: pageIndex * container.clientWidth,
        behavior: 'smooth',
      }),
    );
    observer.observe(container);
    return () => observer.disconnect();
  }, [pageIndex]);

  function selectPage(index: number): void {
    if (index !== pageIndex && index >= 0 && index < children.length) {
      onPageChange(index);
    }
  }

  function endDrag(event: PointerEvent): void {
    const distance = dragStartXRef.current - event.clientX;
    hasDraggedRef.current =
      event.pointerType === 'mouse' && Math.abs(distance) >= MIN_DRAG_DISTANCE;
    if (hasDraggedRef.current) {
      selectPage(pageIndex + Math.sign(distance));
    }
  }

  return (
    <div
      ref={containerRef}
      className="pager"
      onScrollEnd={({currentTarget}) =>
        selectPage(
          Math.round(currentTarget.scrollLeft / currentTarget.clientWidth),
        )
      }
      onPointerDown={event => {
        dragStartXRef.current = event.clientX;
      }}
      onPointerUp={endDrag}
      onClickCapture={event =>
        hasDraggedRef.current && event.stopPropagation()
      }>
      {children.map((page, index) => (
        <div
          key={page.key}
          inert={index !== pageIndex}
          aria-hidden={index !== pageIndex}>
          {page}
        </div>
      ))}
    </div>
  );
}

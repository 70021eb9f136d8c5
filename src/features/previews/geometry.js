/** Returns the largest size with the proportions of `size` that fits in `bounds`. */
export const fitSize = (size, bounds) => {
  const scale = Math.min(
    bounds.width / size.width,
    bounds.height / size.height,
  );
  return { width: size.width * scale, height: size.height * scale };
};

export const getRoomSize = preview => ({
  width: preview.roomWidth,
  height: preview.roomHeight,
});

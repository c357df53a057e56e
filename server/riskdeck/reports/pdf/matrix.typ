// Draws the shapes of matrix_layout.py as vectors. `unit` is the length of one layout unit.

#import "common.typ": caption-text, colors, report

#let matrix = report.matrix
#let impact-axis-widths = (14pt, 44pt)
#let likelihood-axis-heights = (14pt, 14pt)
#let axis-title = text.with(size: 8.5pt, weight: "bold", fill: colors.heading)

#let draw-shape(shape, unit) = {
  let outline-width = if shape.outline_color == none { 0pt } else { 2 * unit }
  box(
    width: shape.width * unit - outline-width,
    height: shape.height * unit - outline-width,
    radius: shape.radius * unit,
    fill: rgb(shape.color),
    stroke: if shape.outline_color != none { outline-width + rgb(shape.outline_color) },
    if shape.label != "" {
      set text(size: shape.label_size * unit, weight: "bold", fill: rgb(shape.label_color))
      align(center + horizon, shape.label)
    },
  )
}

#let draw-grid(unit) = block(width: matrix.width * unit, height: matrix.height * unit, {
  for shape in matrix.shapes {
    place(
      center + horizon,
      dx: (shape.x - matrix.width / 2) * unit,
      dy: (shape.y - matrix.height / 2) * unit,
      draw-shape(shape, unit),
    )
  }
})

// The grid and its axes, as large as `size` allows.
#let draw-matrix(size) = {
  let unit = calc.min(
    (size.width - impact-axis-widths.sum()) / matrix.width,
    (size.height - likelihood-axis-heights.sum()) / matrix.height,
  )
  let impact-labels = matrix.impact_labels.enumerate(start: 1).rev()
  let likelihood-labels = matrix.likelihood_labels.enumerate(start: 1)
  grid(
    columns: (..impact-axis-widths, matrix.width * unit),
    rows: (matrix.height * unit, ..likelihood-axis-heights),
    align: center + horizon,
    rotate(-90deg, reflow: true, axis-title[Impact]),
    grid(
      columns: 1fr, rows: (1fr,) * 5, align: right + horizon, inset: (right: 5pt),
      ..impact-labels.map(((rating, label)) => caption-text[#rating \ #label]),
    ),
    draw-grid(unit),
    grid.cell(x: 2, y: 1, grid(
      columns: (1fr,) * 5,
      ..likelihood-labels.map(((rating, label)) => box(width: 70pt, {
        caption-text[#rating #label]
      })),
    )),
    grid.cell(x: 2, y: 2, axis-title[Likelihood]),
  )
}

#let draw-key() = stack(dir: ltr, spacing: 11pt, ..matrix.key.map(entry => grid(
  columns: 2, column-gutter: 3pt, align: horizon,
  draw-shape(entry.symbol, 0.55pt), caption-text(entry.text),
)))

// The report's data (see template_data.py) and the text styles that every part uses.

#let report = json(bytes(sys.inputs.report))
#let colors = report.colors.pairs().map(((name, value)) => (name, rgb(value))).to-dict()

#let secondary-text = text.with(fill: colors.secondary)
#let caption-text = text.with(fill: colors.secondary, size: 7.5pt)

#let capitalize(word) = upper(word.first()) + word.slice(1)

// Typst lets a word that is wider than its column overflow, so words of `min-length` characters
// get break points. An empty box, unlike a zero-width space, adds nothing to copied text.
#let create-word-breaker(min-length) = {
  let pattern = regex("[^\\s\\p{Han}\\p{Hiragana}\\p{Katakana}]{" + str(min-length) + ",}")
  value => if value.contains(pattern) {
    show pattern: word => word.text.clusters().chunks(8).map(array.join).join(box())
    value
  } else { value }
}

#let break-long-words = create-word-breaker(36)
#let break-long-names = create-word-breaker(18)

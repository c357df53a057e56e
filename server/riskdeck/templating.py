from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

environment = Environment(
    loader=PackageLoader("riskdeck"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


def render_template(template_name: str, /, **context: object) -> str:
    """Render a file in `riskdeck/templates`. Values in `.html` templates are escaped."""
    return environment.get_template(template_name).render(context)

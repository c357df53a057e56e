def get_text_body(message):
    return message.get_body(["plain"]).get_content()


def get_html_body(message):
    return message.get_body(["html"]).get_content()


def get_recipients(smtp_sink):
    return sorted(message["X-Envelope-To"] for message in smtp_sink.messages)

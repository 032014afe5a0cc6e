telemetry: 'off'
extends: [recommended-strict]
rules:
  # The operator of a deployment sets the terms of its API.
  info-license: 'off'
  # Public routes without input, such as /health, have no 4xx response.
  operation-4xx-response: 'off'

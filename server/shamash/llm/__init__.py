"""The only package that calls a model. It redacts every text that it sends."""

from fieldroom.cli import cli

cli()

module cumbre.app/server

go 1.26.8

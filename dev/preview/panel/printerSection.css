#panel .paper {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin: 0;
  padding: 12px;
  border-radius: 10px;
  background: #dde2ec;
}
#panel .paper img {
  max-width: calc(100% - 24px);
  padding: 12px;
  background: #fff;
  box-shadow: 0 2px 8px #152d5e33;
}
#panel .paper figcaption {
  color: #b91c1c;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 560px;
  min-height: 100dvh;
  margin: 0 auto;
  background: #f9f9f9;
  color: #2a2a2a;
  font: 15px/22px Poppins, system-ui, sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 16px 20px;
  font-size: 24px;
  font-weight: 600;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 20px;
  padding: 0 20px 24px;
}
footer {
  position: sticky;
  bottom: 0;
  padding: 12px 20px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid #e8e8e8;
  background: #fff;
}
h1 {
  font-size: 24px;
  font-weight: 600;
  line-height: 30px;
}
h2 {
  margin-bottom: 4px;
  font-size: 17px;
  font-weight: 600;
}
strong {
  color: #2a2a2a;
  font-weight: 600;
}
.secondary {
  margin-top: 4px;
  color: #616161;
}
.photos {
  display: flex;
  gap: 8px;
  margin: 0 -20px;
  padding: 0 20px;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
}
.photos img {
  flex: none;
  width: 92%;
  aspect-ratio: 4 / 3;
  border-radius: 16px;
  background: #f3f3f3;
  object-fit: cover;
  scroll-snap-align: center;
}
.photos img:only-child {
  width: 100%;
}
.price {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  margin-top: 12px;
  font-size: 30px;
  font-weight: 600;
  line-height: 36px;
}
.tag {
  padding: 4px 12px;
  border-radius: 999px;
  background: #e8e8e8;
  font-size: 13px;
  line-height: 18px;
}
.tag.success {
  background: #e6f7ef;
  color: #075f42;
}
.specs {
  display: flex;
  justify-content: space-around;
  padding: 16px 8px;
  border: 1px solid #e8e8e8;
  border-radius: 16px;
  background: #fff;
  color: #616161;
  list-style: none;
  text-align: center;
}
.specs strong,
.notice strong {
  display: block;
}
.description {
  white-space: pre-line;
}
.notice {
  padding: 16px;
  border-radius: 16px;
  background: #fff0f5;
}
.notice.warning,
.notice.warning strong {
  background: #fde8ea;
  color: #ae263a;
}
.unavailable {
  margin: auto 0;
  text-align: center;
}
.button {
  display: block;
  padding: 15px;
  border-radius: 12px;
  background: linear-gradient(90deg, #e01a66, #d63f22);
  color: #fff;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
